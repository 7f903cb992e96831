import { on } from 'node:events';
import * as jobs from './jobs.js';
import { answerTask } from './tasks.js';

const JOBS = new Map(Object.values(jobs).map((job) => [job.name, job]));

/** Makes each part while the last is being taken, and stops if the port closes. */
const sendFile = async ({ body, ...facts }, port) => {
  const requests = on(port, 'message', { close: ['close'] });
  port.postMessage(facts);
  for await (const chunk of body) {
    if ((await requests.next()).done) return;
    port.postMessage(chunk);
  }
  await requests.next();
};

export default ({ job, params, port, ...task }) =>
  answerTask(task, async (db, context) => {
    const result = await JOBS.get(job)(db, params, context);
    return port ? sendFile(result, port) : result;
  });
