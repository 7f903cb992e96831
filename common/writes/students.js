import { sql } from 'kysely';
import { findRow } from '../queries/rows.js';
import { todayOf } from '../queries/settings.js';
import { findSurvivor, presentStudent } from '../queries/students.js';
import { toColumns } from '../records/columns.js';
import { students } from '../records/students.js';
import { validate } from '../rules/fields.js';
import { ancestryUnder } from '../rules/reference.js';
import { found, requireVersion, conflictOnField } from '../rules/refusal.js';
import { studentSchema } from '../rules/students.js';
import { pointerRules, requireVillage } from './checks.js';
import { recountSessions } from './counters.js';
import { removeWithDependents } from './writer.js';

const checkFields = async ({ db, now }, input, known) => {
  const stored = known.student;
  const values = validate(studentSchema, input, { today: await todayOf(db, now), storedBirthDate: stored?.birthDate });
  known.village = await requireVillage(
    db,
    values.villageId,
    ...pointerRules('students', values),
    values.nationalId && {
      holds: sql`not exists (select 1 from students where nationalId = ${values.nationalId} and id <> ${stored?.id ?? ''})`,
      refusal: () => conflictOnField('nationalId', 'national_id_taken'),
    },
  );
  return values;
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
  queued: true,
  creates: 'students',
  schema: studentSchema,
  check: async (tx, input, known = {}) => ({ ...(await checkFields(tx, input, known)), id: input.id }),
  async apply(tx, { id, ...fields }, known) {
    if (!known?.isNewId && (await findSurvivor(tx.db, id))) return;
    await tx.insert('students', [
      { id, ...(await columnsFor(tx.db, fields, known)), createdBy: tx.userId, updatedAt: tx.now },
    ]);
  },
  answer: savedStudent,
};

export const updateStudent = {
  method: 'put',
  path: '/students/:id',
  status: 200,
  access: 'edit',
  queued: true,
  schema: studentSchema,
  async check(tx, input, known = {}) {
    known.student = found(await findSurvivor(tx.db, input.id));
    const current = presentStudent(known.student);
    requireVersion(current, input.updatedAt);
    // A full date given for someone known only by their year replaces that year.
    const dayGiven =
      typeof input.birthDate === 'string' && current.birthYearOnly && /-(?!07-01)\d\d-\d\d$/.test(input.birthDate);
    const edited = { ...current, ...input, ...(dayGiven && { birthYearOnly: false }) };
    return { ...(await checkFields(tx, edited, known)), id: current.id, updatedAt: input.updatedAt };
  },
  async apply(tx, { id, updatedAt, ...fields }, known) {
    const stored = known?.student ?? (await findSurvivor(tx.db, id));
    if (stored) await tx.update('students', stored, await columnsFor(tx.db, fields, known));
  },
  answer: savedStudent,
};

export const deleteStudent = {
  method: 'delete',
  path: '/students/:id',
  status: 204,
  access: 'edit',
  queued: true,
  async check({ db }, { id, updatedAt }) {
    const current = presentStudent(found(await findRow(db, 'students', { id })));
    if (updatedAt) requireVersion(current, updatedAt);
    return { id, updatedAt };
  },
  async apply(tx, { id }) {
    const { attendance: marks } = await removeWithDependents(tx, 'students', id);
    await recountSessions(tx, [...new Set(marks.map((mark) => mark.courseId))]);
  },
};
