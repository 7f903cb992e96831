import { sql } from 'kysely';
import { dependentsOf } from '../queries/pointers.js';
import { findRow, findRows } from '../queries/rows.js';
import { todayOf } from '../queries/settings.js';
import { findSurvivor, presentStudent } from '../queries/students.js';
import { combine } from '../records/answers.js';
import { formFields, toColumns } from '../records/columns.js';
import { students } from '../records/students.js';
import { validate } from '../rules/fields.js';
import { ancestryUnder } from '../rules/reference.js';
import { conflictOnField, found } from '../rules/refusal.js';
import { countScores } from '../rules/results.js';
import { studentSchema } from '../rules/students.js';
import { rowKeyOf } from '../schema/tables.js';
import { inAnyPlace } from '../scope/within.js';
import { checkAnswers } from './answers.js';
import { pointerRules, requireVillage } from './checks.js';
import { countMarks, recountSessions } from './counters.js';
import { pick, requireNoMore, requireUnchanged } from './edits.js';
import { removeWithDependents } from './writer.js';

const FIELDS = formFields(students);

const checkFields = async (tx, input, known) => {
  const { db, now } = tx;
  const stored = known.student;
  const values = validate(studentSchema, input, { today: await todayOf(db, now), storedBirthDate: stored?.birthDate });
  known.village = await requireVillage(
    db,
    values.villageId,
    ...pointerRules('students', values),
    values.nationalId && {
      holds: sql`not exists (select 1 from ${inAnyPlace('students')} where nationalId = ${values.nationalId} and id <> ${stored?.id ?? ''})`,
      refusal: () => conflictOnField('nationalId', 'national_id_taken'),
    },
  );
  return { ...values, answers: await checkAnswers(tx, students, values, known) };
};

/** The columns that follow from a student's checked fields and the row of their village. */
export const studentColumns = (fields, village) => Object.assign(toColumns(students, fields), ancestryUnder(village));

const columnsFor = async (db, fields, known) =>
  studentColumns(fields, known?.village ?? (await findRow(db, 'regions', { id: fields.villageId })));

const savedStudent = (tx) =>
  presentStudent({ presentCount: 0, absentCount: 0, excusedCount: 0, ...tx.changes.at(-1).after });

export const createStudent = {
  method: 'post',
  path: '/students',
  status: 201,
  access: 'edit',
  queued: { does: 'create', table: 'students', twinCode: 'national_id_taken' },
  creates: 'students',
  schema: studentSchema,
  check: async (tx, input, known = {}) => ({ ...(await checkFields(tx, input, known)), id: input.id }),
  async apply(tx, { id, ...fields }, known) {
    if (!known?.isNewId && (await findSurvivor(tx.db, id))) return;
    await tx.insert('students', [
      {
        id,
        ...(await columnsFor(tx.db, fields, known)),
        createdBy: tx.userId,
        registeredBy: tx.userId,
        updatedAt: tx.now,
      },
    ]);
  },
  answer: savedStudent,
};

export const updateStudent = {
  method: 'put',
  path: '/students/:id',
  status: 200,
  access: 'edit',
  queued: {
    does: 'edit',
    table: 'students',
    context: (input) => ({ storedBirthDate: studentSchema.cast(input.seen ?? input, { assert: false }).birthDate }),
  },
  schema: studentSchema,
  async check(tx, input, known = {}) {
    known.student = found(await findSurvivor(tx.db, input.id));
    const current = presentStudent(known.student);
    requireUnchanged(current, input, FIELDS);
    // A full date given for someone known only by their year replaces that year.
    const dayGiven =
      typeof input.birthDate === 'string' && current.birthYearOnly && /-(?!07-01)\d\d-\d\d$/.test(input.birthDate);
    const edited = combine(current, input, dayGiven && { birthYearOnly: false });
    return { ...(await checkFields(tx, edited, known)), id: current.id, updatedAt: input.updatedAt };
  },
  async apply(tx, values, known) {
    const stored = known?.student ?? (await findSurvivor(tx.db, values.id));
    const fields = pick(combine(stored && presentStudent(stored), values), FIELDS);
    if (stored) await tx.update('students', stored, await columnsFor(tx.db, fields, known));
  },
  answer: savedStudent,
};

// A document goes by its file, since a colleague may have put another in the same slot.
const keysOf = (table, rows) => rows.map((row) => (table === 'documents' ? row.id : rowKeyOf(table, row)));

/**
 * The keys of what goes with a student, by table, taken from `student` where it lists them.
 * Scores are only counted, and so are marks, since a device has none of an archived course.
 */
const attachedTo = async (db, student) => {
  const enrollments = student.enrollments ?? (db && (await findRows(db, 'enrollments', { studentId: student.id })));
  const attached = { attendance: countMarks(student), scores: enrollments && countScores(enrollments) };
  for (const table of ['enrollments', 'documents']) attached[table] = student[table] && keysOf(table, student[table]);
  for (const { table, match } of db ? await dependentsOf(db, 'students', student.id) : [])
    attached[table] ??= keysOf(table, await findRows(db, table, match));
  return attached;
};

export const deleteStudent = {
  method: 'delete',
  path: '/students/:id',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'students',
    doneCode: 'not_found',
    clean: async ({ db }, { id, updatedAt, seen }) => ({
      id,
      updatedAt,
      ...(seen && { seen: pick(seen, FIELDS), attached: await attachedTo(db, seen) }),
    }),
  },
  async check({ db }, { id, attached, ...edit }) {
    const current = presentStudent(found(await findRow(db, 'students', { id })));
    if (attached) requireNoMore(current, await attachedTo(db, current), attached);
    if (edit.updatedAt) requireUnchanged(current, edit, FIELDS);
    return { id };
  },
  async apply(tx, { id }) {
    const { attendance: marks } = await removeWithDependents(tx, 'students', id);
    await recountSessions(tx, [...new Set(marks.map((mark) => mark.courseId))]);
  },
};
