import { findRow, findRows } from '../../../common/queries/rows.js';
import { presentDocument, presentStudent } from '../../../common/queries/students.js';
import { strongerMark } from '../../../common/rules/attendance.js';
import { found, invalidField } from '../../../common/rules/refusal.js';
import { SCORE_FIELDS } from '../../../common/rules/results.js';

const PLAIN_FIELDS = [
  'fullName',
  'gender',
  'nationalId',
  'phone',
  'villageId',
  'cooperativeId',
  'specialtyId',
  'extraSpecialtyId',
];

export const requireTwoStudents = async (db, { id, otherId }) => {
  const students = [
    found(await findRow(db, 'students', { id })),
    found(await findRow(db, 'students', { id: otherId })),
  ];
  if (students[0].id === students[1].id) throw invalidField('otherId', 'invalid');
  return students;
};

const readBelongings = async (db, student) => {
  const own = { studentId: student.id };
  const enrollments = await findRows(db, 'enrollments', own);
  const attendance = await findRows(db, 'attendance', {
    courseId: enrollments.map(({ courseId }) => courseId),
    ...own,
  });
  return { student, enrollments, attendance, documents: await findRows(db, 'documents', own) };
};

/** Each row of the other record in `table`, with the kept record's row for the same `columns`, if there is one. */
const counterparts = (kept, other, table, columns) =>
  other[table].map((row) => [kept[table].find((own) => columns.every((column) => own[column] === row[column])), row]);

/**
 * Works out what the record `id` becomes when `otherId` is merged into it. What only one of them has is kept.
 * Where both have a value and they differ, that is a clash, settled by `choices[key]`: `kept` or `other`.
 */
export const planMerge = async (db, ids, choices = {}) => {
  const students = await requireTwoStudents(db, ids);
  const [kept, other] = [await readBelongings(db, students[0]), await readBelongings(db, students[1])];
  const clashes = [];

  const settle = (about, keptValue, otherValue, show = (value) => value) => {
    if (keptValue == null || otherValue == null || JSON.stringify(keptValue) === JSON.stringify(otherValue))
      return keptValue ?? otherValue;
    const key = Object.values(about).join('/');
    clashes.push({ key, ...about, kept: show(keptValue), other: show(otherValue) });
    return choices[key] === 'other' ? otherValue : keptValue;
  };
  const settleFields = (fields, own, row, about) =>
    Object.fromEntries(fields.map((field) => [field, settle({ field, ...about }, own?.[field], row[field])]));

  const births = students.map(({ birthDate, birthYearOnly }) => ({ birthDate, birthYearOnly: Boolean(birthYearOnly) }));
  const isDayOfThatYear =
    births[0].birthDate.slice(0, 4) === births[1].birthDate.slice(0, 4) &&
    births[0].birthYearOnly !== births[1].birthYearOnly;
  const fields = {
    ...settleFields(PLAIN_FIELDS, ...students),
    ...(isDayOfThatYear
      ? births.find(({ birthYearOnly }) => !birthYearOnly)
      : settle({ field: 'birthDate' }, ...births)),
  };
  if (fields.extraSpecialtyId === fields.specialtyId) fields.extraSpecialtyId = null;

  const moves = [
    ...counterparts(kept, other, 'enrollments', ['courseId']).map(([own, row]) => ({
      table: 'enrollments',
      own,
      row,
      values: settleFields(SCORE_FIELDS, own, row, { courseId: row.courseId }),
    })),
    ...counterparts(kept, other, 'attendance', ['courseId', 'sessionDate']).map(([own, row]) => {
      const { status, marked } = strongerMark(own ?? row, row);
      const about = { field: 'status', courseId: row.courseId, sessionDate: row.sessionDate };
      return {
        table: 'attendance',
        own,
        row,
        values: { marked, status: own?.marked && row.marked ? settle(about, own.status, row.status) : status },
      };
    }),
    ...counterparts(kept, other, 'documents', ['kind']).map(([own, row]) => {
      const { studentId, stamp, ...values } = settle({ field: 'document', kind: row.kind }, own, row, presentDocument);
      return { table: 'documents', own, row, values };
    }),
  ];

  // Any write to either record moves this, so choices cannot be applied to values that their author has not seen.
  const version = Math.max(
    ...[kept, other].flatMap(({ student, enrollments, documents }) =>
      [student, ...enrollments, ...documents].map(({ stamp }) => stamp),
    ),
  );
  return { students, fields, moves, clashes, version };
};

/** The two records side by side, and the questions that a merge must answer. */
export const previewMerge = async (db, ids) => {
  const { students, clashes, version } = await planMerge(db, ids);
  const courses = await findRows(db, 'courses', { id: clashes.map(({ courseId }) => courseId).filter(Boolean) });
  const titled = clashes.map((clash) => ({
    ...clash,
    courseTitle: courses.find(({ id }) => id === clash.courseId)?.title,
  }));
  return { kept: presentStudent(students[0]), other: presentStudent(students[1]), clashes: titled, version };
};
