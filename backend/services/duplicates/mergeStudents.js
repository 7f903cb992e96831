import { mixed, object } from 'yup';
import { findRow, findRows } from '../../../common/queries/rows.js';
import { presentStudent } from '../../../common/queries/students.js';
import { validate, wholeNumber } from '../../../common/rules/fields.js';
import { invalidField, Refusal } from '../../../common/rules/refusal.js';
import { recountMarks } from '../../../common/writes/counters.js';
import { studentColumns } from '../../../common/writes/students.js';
import { planMerge } from './mergePlan.js';

const mergeSchema = object({
  version: wholeNumber(0, Number.MAX_SAFE_INTEGER).required(),
  choices: mixed().default({}),
});

const moveRow = async (tx, studentId, { table, own, row, values }) => {
  if (!own) await tx.insert(table, [{ ...row, studentId }]);
  else if (Object.keys(values).some((column) => values[column] !== own[column])) await tx.update(table, own, values);
};

/** Makes the record `otherId` part of the record `id`. Writes that still name the old id then reach the kept record. */
export const mergeStudents = async (tx, ids, input) => {
  const { version, choices } = validate(mergeSchema, input);
  const plan = await planMerge(tx.db, ids, choices);
  if (plan.version !== version) throw new Refusal(409, 'updated_elsewhere');
  if (plan.clashes.some(({ key }) => !['kept', 'other'].includes(choices[key])))
    throw invalidField('choices', 'merge_undecided');

  const [kept, other] = plan.students;
  const [from, to] = [{ studentId: other.id }, { studentId: kept.id }];
  for (const table of ['enrollments', 'attendance', 'documents']) await tx.remove(table, from);
  for (const move of plan.moves) await moveRow(tx, kept.id, move);
  for (const table of ['certificates', 'merges']) {
    for (const row of await findRows(tx.db, table, from)) await tx.update(table, row, to);
  }
  // The past of both records is now one person's, to be shown with them and erased with them.
  await tx.ledger.refile(other.id, kept.id);

  await tx.remove('students', { id: other.id });
  await tx.update(
    'students',
    kept,
    studentColumns(plan.fields, await findRow(tx.db, 'regions', { id: plan.fields.villageId })),
  );
  await tx.insert('merges', [{ id: other.id, ...to }]);
  for (const { row } of plan.moves.filter(({ table }) => table === 'enrollments'))
    await recountMarks(tx, row.courseId, [kept.id]);
  return presentStudent(await findRow(tx.db, 'students', { id: kept.id }));
};
