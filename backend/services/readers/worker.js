import { on } from 'node:events';
import * as jobs from './jobs.js';
import { answerTask } from './tasks.js';

const JOBS = new Map(Object.values(jobs).map((job) => [job.name, job]));

/** Sends each part once the last has been taken, until the port closes. */
const sendFile = async ({ body, ...facts }, port) => {
  const requests = on(port, 'message', { close: ['close'] });
  const isTaken = async (part) => {
    port.postMessage(part);
    return !(await requests.next()).done;
  };
  if (await isTaken(facts)) for await (const chunk of body) if (!(await isTaken(chunk))) return;
};

export default ({ job, params, port, ...task }) =>
  answerTask(task, async (db, context) => {
    const result = await JOBS.get(job)(db, params, context);
    return port ? sendFile(result, port) : result;
  });
