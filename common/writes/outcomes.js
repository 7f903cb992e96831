import { getOutcomeOf, OUTCOME_DATES } from '../queries/outcomes.js';
import { findRow } from '../queries/rows.js';
import { todayOf } from '../queries/settings.js';
import { survivorsOf } from '../queries/students.js';
import { combine } from '../records/answers.js';
import { formFields, presenterOf, toColumns } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { validate } from '../rules/fields.js';
import { followUpSchema, handoverSchema, tidyVisit } from '../rules/outcomes.js';
import { invalidField, Refusal } from '../rules/refusal.js';
import { liesWithin } from '../scope/places.js';
import { everywhere, scopeOf } from '../scope/within.js';
import { checkAnswers } from './answers.js';
import { pointerRules, requireAll } from './checks.js';
import { cleanEdit, pick, requireUnchanged } from './edits.js';
import { ENROLL_AGAIN } from './enrollments.js';

const WHOSE = ['studentId', 'courseId'];

const ofSurvivor = async (db, { studentId, ...values }) => ({
  ...values,
  studentId: (await survivorsOf(db, [studentId]))(studentId),
});

/**
 * The writes of a record that follows a course. Its student and course never change.
 * `tidy` settles fields that depend on others, and `checkOwn(db, values, { course, current })` may refuse them.
 * `reach(db, studentId)` gives the handle whose courses this user may write it for.
 */
const writesOf = (table, { path, schema, tidy = (values) => values, checkOwn, reach = (db) => db }) => {
  const [record, dateField] = [RECORDS[table], OUTCOME_DATES[table]];
  const fields = formFields(record).filter((field) => !WHOSE.includes(field));
  const saved = ({ db }, { id }) => getOutcomeOf(table)(db, { id });

  const checkFields = async (tx, input, known, current) => {
    const values = await ofSurvivor(tx.db, tidy(validate(schema, input)));
    const db = await reach(tx.db, values.studentId);
    await requireAll(db, ...pointerRules(table, values));
    if (!(await findRow(db, 'enrollments', pick(values, WHOSE)))) throw new Refusal(409, 'not_enrolled');
    if (values[dateField] > (await todayOf(db, tx.now))) throw invalidField(dateField, 'date_in_future');
    await checkOwn?.(db, values, { course: await findRow(db, 'courses', { id: values.courseId }), current });
    if (values.answers) values.answers = await checkAnswers(tx, record, values, known);
    return { ...values, id: input.id };
  };

  // It is seen with its student, which is not enough to change it.
  const requireOwn = async (tx, input) => {
    const current = await saved(tx, input);
    const db = await reach(tx.db, current.studentId);
    if (!(await findRow(db, 'courses', { id: current.courseId }))) throw new Refusal(409, 'reaches_outside');
    return current;
  };

  return {
    create: {
      method: 'post',
      path,
      status: 201,
      access: 'edit',
      queued: {
        does: 'create',
        table,
        needs: (row) => [['enrollments', pick(row, WHOSE)]],
        remedies: ENROLL_AGAIN,
        date: { field: dateField, usual: (db, _input, instant) => todayOf(db, instant) },
      },
      creates: table,
      schema,
      check: checkFields,
      async apply(tx, { id, ...given }) {
        const values = await ofSurvivor(tx.db, tidy(given));
        if ((await findRow(tx.db, table, { id })) || !(await findRow(tx.db, 'enrollments', pick(values, WHOSE))))
          return;
        await tx.insert(table, [{ id, ...toColumns(record, values), updatedAt: tx.now }]);
      },
      answer: saved,
    },

    update: {
      method: 'put',
      path: `${path}/:id`,
      status: 200,
      access: 'edit',
      queued: {
        does: 'edit',
        table,
        fields,
        // It says whose it is, so that the queue can name it.
        clean(_tx, input) {
          const edit = cleanEdit({ schema: schema.omit(WHOSE), record, fields }, input);
          return fields.some((field) => field in edit) ? { ...pick(input.seen, WHOSE), ...edit, id: input.id } : [];
        },
      },
      schema: schema.omit(WHOSE),
      async check(tx, input, known) {
        const current = await requireOwn(tx, input);
        requireUnchanged(current, input, fields);
        return {
          ...(await checkFields(tx, combine(current, pick(input, fields)), known, current)),
          updatedAt: input.updatedAt,
        };
      },
      async apply(tx, { id, ...changes }) {
        const stored = await findRow(tx.db, table, { id });
        if (stored)
          await tx.update(table, stored, toColumns(record, tidy(combine(presenterOf(record)(stored), changes))));
      },
      answer: saved,
    },

    remove: {
      method: 'delete',
      path: `${path}/:id`,
      status: 204,
      access: 'edit',
      queued: {
        does: 'delete',
        table,
        doneCode: 'not_found',
        clean: (_tx, { id, updatedAt, seen }) => ({
          ...pick(seen, WHOSE),
          id,
          updatedAt,
          seen: seen && pick(seen, fields),
        }),
      },
      async check(tx, { id, ...edit }) {
        const current = await requireOwn(tx, { id });
        if (edit.updatedAt) requireUnchanged(current, edit, fields);
        return { id };
      },
      apply: (tx, { id }) => tx.remove(table, { id }),
    },
  };
};

const checkVisit = (_db, { visitDate, subjectIds }, { course, current }) => {
  // What a visit already holds stays valid, though its course may have been edited since.
  if (visitDate < course.startDate && visitDate !== current?.visitDate)
    throw invalidField('visitDate', 'visit_before_course');
  const allowed = [...JSON.parse(course.subjectIds), ...(current?.subjectIds ?? [])];
  if (subjectIds.some((id) => !allowed.includes(id))) throw invalidField('subjectIds', 'subject_not_taught');
};

// People are visited at home, wherever their course was held.
const reachOfVisit = async (db, studentId) => {
  const student = scopeOf(db) && (await findRow(db, 'students', { id: studentId }));
  return student && liesWithin(scopeOf(db), student) ? everywhere(db) : db;
};

export const {
  create: createFollowUp,
  update: updateFollowUp,
  remove: deleteFollowUp,
} = writesOf('followUps', {
  path: '/follow-ups',
  schema: followUpSchema,
  tidy: tidyVisit,
  checkOwn: checkVisit,
  reach: reachOfVisit,
});

export const {
  create: createHandover,
  update: updateHandover,
  remove: deleteHandover,
} = writesOf('handovers', { path: '/handovers', schema: handoverSchema });
