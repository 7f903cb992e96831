import { on } from 'node:events';
import { Refusal } from '../../../common/rules/refusal.js';
import { openReaderFrom, readSnapshot, siteSeenBy } from '../../config/database.js';
import * as jobs from './jobs.js';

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

const runJob = async ({ job, params, port, seenBy, source, now }) => {
  const site = openReaderFrom(source);
  try {
    return await readSnapshot(seenBy ? await siteSeenBy(site, seenBy) : site, async (db) => {
      const result = await JOBS.get(job)(db, params, { now, engine: site.engine });
      return port ? sendFile(result, port) : result;
    });
  } finally {
    await site.reader.destroy();
  }
};

// An error that was thrown would lose its class and its code on the way to the main thread.
const asPlainData = (error) => {
  const { name, message, code, stack } = error;
  return error instanceof Refusal ? { refusal: { ...error } } : { fault: { name, message, code, stack } };
};

export default (task) => runJob(task).then((result) => ({ result }), asPlainData);
