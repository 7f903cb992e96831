import { on } from 'node:events';
import { Session } from 'node:inspector/promises';
import * as jobs from './jobs.js';
import { answerTask } from './tasks.js';

const JOBS = new Map(Object.values(jobs).map((job) => [job.name, job]));
const LARGE_HEAP_BYTES = 100e6;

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

// V8 would let the heap double first, with a large job's garbage lying under the next one's work.
const freeMemory = async () => {
  if (process.memoryUsage().heapUsed < LARGE_HEAP_BYTES) return;
  const inspector = new Session();
  inspector.connect();
  await inspector.post('HeapProfiler.collectGarbage');
  inspector.disconnect();
};

export default ({ job, params, port, ...task }) =>
  answerTask(task, async (db, context) => {
    const result = await JOBS.get(job)(db, params, context);
    return port ? sendFile(result, port) : result;
  }).finally(freeMemory);
