import { sql } from 'kysely';
import { whereAll } from '../../../common/queries/conditions.js';
import { OUTCOME_DATES } from '../../../common/queries/outcomes.js';
import { hasRows } from '../../../common/queries/rows.js';
import { VISIT_OUTCOMES } from '../../../common/rules/outcomes.js';
import { seesSensitive } from '../../../common/scope/sensitive.js';
import { answerColumns } from './answers.js';
import { choiceColumn, COURSE_ID, flagColumn, STUDENT_ID } from './columns.js';
import { courseColumns } from './courses.js';
import { FULL_NAME, genderColumn, homeColumns } from './people.js';
import { pagesByCourse } from './selection.js';

/** A period takes these by their own date, as the report does, however long ago their course ended. */
const tableOf = (table, ownColumns) => ({
  isUsed: (db) => hasRows(db, table, {}),

  columns: async (selection) => [
    ...[STUDENT_ID, COURSE_ID, FULL_NAME, genderColumn(selection)],
    { name: OUTCOME_DATES[table], type: 'date', of: ({ row }) => row[OUTCOME_DATES[table]] },
    ...(await ownColumns(selection)),
    ...homeColumns(selection),
    ...courseColumns(selection),
  ],

  async *pages(selection) {
    const { onRolls, from, to } = selection;
    const date = sql.ref(OUTCOME_DATES[table]);
    const rows = whereAll(onRolls.selectFrom(table), [from && sql`${date} >= ${from}`, to && sql`${date} <= ${to}`]);
    yield* pagesByCourse(
      { ...selection, courses: await selection.readCourses([]) },
      rows.selectAll().orderBy('courseId').orderBy('studentId').orderBy(date).orderBy('id'),
    );
  },
});

export const visits = tableOf('followUps', async (selection) => {
  const { db, reference } = selection;
  const note = { name: 'note', personal: true, width: 40, of: ({ row }) => row.note };
  return [
    choiceColumn(selection, {
      name: 'outcome',
      values: VISIT_OUTCOMES,
      group: 'visitOutcome',
      width: 16,
      of: ({ row }) => row.outcome,
    }),
    flagColumn('applying', ({ row }) => row.applying),
    { name: 'subjects', width: 32, of: ({ row }) => JSON.parse(row.subjectIds).map(reference.nameOf).join('; ') },
    ...(await answerColumns(selection, 'followUp', ({ row }) => row)),
    ...((await seesSensitive(db)) ? [note] : []),
  ];
});

export const handovers = tableOf('handovers', ({ reference }) => [
  { name: 'item', width: 24, of: ({ row }) => reference.nameOf(row.itemId) },
  { name: 'quantity', type: 'number', of: ({ row }) => row.quantity },
]);
