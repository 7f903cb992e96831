import { mixed, object } from 'yup';
import { planMerge } from '../queries/mergePlan.js';
import { findRow } from '../queries/rows.js';
import { presentStudent } from '../queries/students.js';
import { RECORDS } from '../records/index.js';
import { validate, wholeNumber } from '../rules/fields.js';
import { ancestryUnder } from '../rules/reference.js';
import { invalidField, Refusal } from '../rules/refusal.js';
import { keyOf } from '../schema/tables.js';
import { recountMarks } from './counters.js';

const moveRow = async (tx, keptId, { table, field, row, own, values }) => {
  if (!RECORDS[table].key.includes(field)) return tx.update(table, row, { [field]: keptId });
  // A row's key never changes, or devices would keep it under the old one too.
  await tx.remove(table, keyOf(table, row));
  if (!own) await tx.insert(table, [{ ...row, [field]: keptId }]);
  else if (Object.keys(values).some((column) => values[column] !== own[column])) await tx.update(table, own, values);
};

/** Makes the record `otherId` part of the record `id`. Writes that still name the old id then reach the kept record. */
export const mergeStudents = {
  method: 'post',
  path: '/duplicates/:id/:otherId/merge',
  status: 200,
  access: 'administer',
  schema: object({ version: wholeNumber(0, Number.MAX_SAFE_INTEGER).required(), choices: mixed().default({}) }),

  async check({ db }, input) {
    const { version, choices } = validate(mergeStudents.schema, input);
    const plan = await planMerge(db, input, choices);
    if (plan.version !== version) throw new Refusal(409, 'updated_elsewhere');
    if (plan.clashes.some(({ key }) => !['kept', 'other'].includes(choices[key])))
      throw invalidField('choices', 'merge_undecided');
    return plan;
  },

  async apply(tx, { students: [kept, other], columns, moves }) {
    for (const move of moves) await moveRow(tx, kept.id, move);
    await tx.remove('students', { id: other.id });
    const village = await findRow(tx.db, 'regions', { id: columns.villageId });
    await tx.update('students', kept, { ...columns, ...ancestryUnder(village) });
    await tx.insert('merges', [{ id: other.id, studentId: kept.id }]);
    for (const { row } of moves.filter(({ table }) => table === 'enrollments'))
      await recountMarks(tx, row.courseId, [kept.id]);
  },

  answer: async ({ db }, { students: [{ id }] }) => presentStudent(await findRow(db, 'students', { id })),
};
