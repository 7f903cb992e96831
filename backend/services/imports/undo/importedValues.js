import { byKey, findRows } from '../../../../common/queries/rows.js';
import { presentStudent } from '../../../../common/queries/students.js';
import { students } from '../../../../common/records/students.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { studentColumns, updateStudent } from '../../../../common/writes/students.js';
import { inBatches } from '../../storage/batches.js';
import { differingFrom } from '../students/recordChanges.js';

// What an import wrote into students is read from the history, the one place that may hold it besides their records.

/** Each of these students' `stored` row, with the values `before` and `after` the import. */
const compareWithHistory = (db, { stamps }, ids) =>
  inBatches(ids, async (batch) => {
    const entries = byKey(
      await findRows(db, 'history', { studentId: batch, stamp: stamps, entity: 'students' }),
      'rowKey',
    );
    return (await findRows(db, 'students', { id: batch })).map((stored) => {
      const { oldValues = null, newValues = null } = entries.get(stored.id) ?? {};
      return { stored, before: JSON.parse(oldValues), after: JSON.parse(newValues) };
    });
  });

/** The ids of the added `records` that are no longer as the import made them. An edit that was taken back doesn't count. */
export const findEditedSince = async (db, past, table, records) => {
  const touched = records.filter(({ updatedAt }) => updatedAt !== past.importedAt).map(({ id }) => id);
  if (table !== 'students') return new Set(touched);
  const differs = ({ stored, after }) =>
    Object.keys(students.fields).some((field) => stored[field] !== (after?.[field] ?? null));
  return new Set((await compareWithHistory(db, past, touched)).filter(differs).map(({ stored }) => stored.id));
};

const planChange = async (db, { stored, before, after }) => {
  const step = { what: 'change', table: 'students', id: stored.id };
  if (!after || Object.keys(after).some((field) => stored[field] !== after[field]))
    return { ...step, reason: 'changed' };
  const restored = presentStudent({ ...stored, ...before });
  // An edit keeps the answers that it leaves out.
  for (const id in presentStudent(stored).answers) restored.answers[id] ??= null;
  try {
    const known = {};
    const values = await updateStudent.check({ db, now: new Date().toISOString() }, restored, known);
    return { ...step, edit: { stored, columns: differingFrom(stored, studentColumns(values, known.village)) } };
  } catch (error) {
    // Their old village may be gone, or their old national ID be someone else's by now.
    if (error instanceof Refusal) return { ...step, reason: 'refused' };
    throw error;
  }
};

/** A step for each record that the import changed, with the `edit` that puts it back or the `reason` why none can. */
export const planChanges = async (db, past, ids) => {
  const steps = [];
  for (const compared of await compareWithHistory(db, past, ids)) steps.push(await planChange(db, compared));
  return steps;
};
