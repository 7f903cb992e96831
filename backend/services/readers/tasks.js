import { Refusal } from '../../../common/rules/refusal.js';
import { openReaderFrom, readSnapshot, siteSeenBy } from '../../config/database.js';

/** Has one of these Piscina `workers` answer a task about the register as `site.reader` sees it. */
export const runTask = async (workers, site, task, options) => {
  const context = { seenBy: site.seenBy, source: await site.readerSource(), now: new Date().toISOString() };
  const { result, refusal, fault } = await workers.run({ ...task, ...context }, options);
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal);
  if (fault) throw Object.assign(new Error(), fault);
  return result;
};

const readFor = async ({ seenBy, source, now }, read) => {
  const site = openReaderFrom(source);
  try {
    const seen = seenBy ? await siteSeenBy(site, seenBy) : site;
    return await readSnapshot(seen, (db) => read(db, { now, engine: site.engine }));
  } finally {
    await site.reader.destroy();
  }
};

// An error that was thrown would lose its class and its code on the way to the main thread.
const asPlainData = (error) => {
  const { name, message, code, stack } = error;
  return error instanceof Refusal ? { refusal: { ...error } } : { fault: { name, message, code, stack } };
};

/** The worker's side of `runTask`: runs `read(db, { now, engine })` on one state of the database. */
export const answerTask = (task, read) => readFor(task, read).then((result) => ({ result }), asPlainData);
