import { Refusal } from '../../../../common/rules/refusal.js';
import { answerWrite, MORE_TO_COME } from '../../writes/runWrite.js';
import { stepsIn } from './steps.js';

/**
 * Works through `batches` of steps in as many writes as it takes, so that others can save in between.
 * None starts a batch after `partMs`. Gives the answer of the last, which is the one stored under the request's key.
 * - `take(tx, steps, isFirstPart)` takes one batch, and gives a list of what it did.
 * - `pause(tx, done)` ends each part but the last, and `finish(tx, done)` gives the answer. `done` joins those lists.
 * - Until then the import `id` is unfinished. If it is left so, it is undone as the user `undoer`.
 */
export const writeInParts = async ({ site, request, lock }, { id, undoer, batches, partMs, take, pause, finish }) => {
  const writePart = async (tx, outcomes) => {
    if (!(await lock.renew(tx.db))) throw new Refusal(503, 'import_interrupted');
    const [isFirstPart, endsAt] = [outcomes.length === 0, performance.now() + partMs];
    for (const batch of batches.slice(outcomes.length)) {
      outcomes.push(await take(tx, stepsIn(batch), isFirstPart));
      if (performance.now() >= endsAt) break;
    }
    if (outcomes.length === batches.length) {
      await tx.db.deleteFrom('unfinishedImports').where('id', '=', id).execute();
      return finish(tx, outcomes.flat());
    }
    await tx.db
      .replaceInto('unfinishedImports')
      .values({ id, undoer: JSON.stringify(undoer) })
      .execute();
    await pause(tx, outcomes.flat());
    return MORE_TO_COME;
  };

  const writeAfter = async (committed) => {
    // A write may be run twice, so each run starts from a copy.
    let outcomes;
    const work = (tx) => writePart(tx, (outcomes = [...committed]));
    const answer = await answerWrite(site, { ...request, isLong: true }, work);
    return answer.body === MORE_TO_COME ? writeAfter(outcomes) : answer;
  };
  return writeAfter([]);
};
