import { insertRows } from '../../../common/writes/writer.js';
import { inBatches } from '../storage/batches.js';
import { eraseFromHistory, recordHistory, studentsErasedBy } from '../history/recordHistory.js';
import { keepStudentInEntries } from '../history/shortEntries.js';
import { recordMoves } from '../sync/moves.js';
import { answerRow, eraseFromAnswers, findAnswerRows } from './storedAnswers.js';
import { recordTombstones } from './tombstones.js';

/** Gathers the history and the answers of the `requests` that share a commit, so that one statement saves each kind. */
export const openLedger = async (db, requests) => {
  const answers = await findAnswerRows(db, requests);
  const unsaved = { writes: [], answers: [] };

  const save = async () => {
    await recordHistory(...unsaved.writes.splice(0));
    await insertRows(db, 'storedAnswers', unsaved.answers.splice(0));
  };

  // The past of two merged records is one person's, to be shown with them and erased with them.
  const refile = async ({ id: mergedId, studentId }) => {
    await save();
    await keepStudentInEntries(db, mergedId);
    for (const table of ['history', 'storedAnswers'])
      await db.updateTable(table).set({ studentId }).where('studentId', '=', mergedId).execute();
  };

  return {
    save,

    answerRowOf: ({ user, writeKey }) => answers.find((row) => row.writeKey === writeKey && row.email === user.email),

    addAnswer(request, answer) {
      const row = answerRow(request, answer);
      answers.push(row);
      unsaved.answers.push(row);
    },

    async addChanges(tx) {
      for (const { after } of tx.changes.filter(({ table, before }) => table === 'merges' && !before))
        await refile(after);
      await inBatches(studentsErasedBy(tx), async (studentIds) => {
        await save();
        await eraseFromHistory(db, studentIds);
        await eraseFromAnswers(db, studentIds);
      });
      await recordTombstones(tx);
      await recordMoves(tx);
      unsaved.writes.push(tx);
    },
  };
};
