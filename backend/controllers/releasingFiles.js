import { markReleasedFiles } from '../services/fileStore.js';

/** Wraps the `work` of a write that may drop documents, so that their files go even if the server dies as it commits. */
export const releasingFiles = (work) => async (tx, req) => {
  const answer = await work(tx, req);
  await markReleasedFiles(req.site, tx.changes);
  return answer;
};
