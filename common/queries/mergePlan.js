import { flatten, holderOf, unflatten } from '../records/answers.js';
import { presenterOf, toColumns } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { strongerMark } from '../rules/attendance.js';
import { found, invalidField } from '../rules/refusal.js';
import { dependentsOf } from './pointers.js';
import { findRow, findRows } from './rows.js';
import { presentDocument, presentStudent } from './students.js';

const pick = (row, names) => Object.fromEntries(names.map((name) => [name, row[name]]));

export const requireTwoStudents = async (db, { id, otherId }) => {
  const students = [
    found(await findRow(db, 'students', { id })),
    found(await findRow(db, 'students', { id: otherId })),
  ];
  if (students[0].id === students[1].id) throw invalidField('otherId', 'invalid');
  return students;
};

/** Settles each described field of two rows, but for their key and what is `settled` already. Gives the columns. */
const settleFields = (table, rows, settle, settled = {}) => {
  const record = RECORDS[table];
  const [kept, other] = rows.map(presenterOf(record)).map(flatten);
  const open = Object.keys({ ...kept, ...other }).filter(
    (field) => holderOf(field) in record.fields && !record.key.includes(field) && !(field in settled),
  );
  const values = Object.fromEntries(open.map((field) => [field, settle(field, kept[field], other[field])]));
  return toColumns(record, unflatten({ ...values, ...settled }));
};

// A full date says more than its year alone, and doesn't contradict it.
const settleBirth = (students, settle) => {
  const births = students.map((student) => pick(presentStudent(student), ['birthDate', 'birthYearOnly']));
  const isDayOfThatYear =
    births[0].birthDate.slice(0, 4) === births[1].birthDate.slice(0, 4) &&
    births[0].birthYearOnly !== births[1].birthYearOnly;
  return isDayOfThatYear ? births.find(({ birthYearOnly }) => !birthYearOnly) : settle('birthDate', ...births);
};

/** How two rows become one, for the tables where that isn't field by field. */
const SPECIAL_CASES = {
  students(table, rows, settle) {
    const columns = settleFields(table, rows, settle, settleBirth(rows, settle));
    return columns.extraSpecialtyId === columns.specialtyId ? { ...columns, extraSpecialtyId: null } : columns;
  },
  attendance(_table, [own, row], settle) {
    const { status, marked } = strongerMark(own, row);
    return { marked, status: own.marked && row.marked ? settle('status', own.status, row.status) : status };
  },
  documents(_table, [own, row], settle) {
    const { studentId, stamp, ...columns } = settle('document', own, row, presentDocument);
    return columns;
  },
};

const readBelongings = async (db, { id }) => {
  const belongings = [];
  for (const { table, field, match } of await dependentsOf(db, 'students', id))
    for (const row of await findRows(db, table, match)) belongings.push({ table, field, row });
  return belongings;
};

/**
 * Works out what the record `id` becomes when `otherId` is merged into it: its `columns`, and the `moves` of the other's
 * rows. What only one of them has is kept. Where both have a value and they differ, that is a clash, settled by
 * `choices[key]`: `kept` or `other`.
 */
export const planMerge = async (db, ids, choices = {}) => {
  const students = await requireTwoStudents(db, ids);
  const [kept, other] = [await readBelongings(db, students[0]), await readBelongings(db, students[1])];
  const clashes = [];

  const unite = (table, rows, where) =>
    (SPECIAL_CASES[table] ?? settleFields)(table, rows, (field, keptValue, otherValue, show = (value) => value) => {
      if (keptValue == null || otherValue == null || JSON.stringify(keptValue) === JSON.stringify(otherValue))
        return keptValue ?? otherValue;
      const key = [field, ...Object.values(where)].join('/');
      clashes.push({ key, field, ...where, kept: show(keptValue), other: show(otherValue) });
      return choices[key] === 'other' ? otherValue : keptValue;
    });

  const columns = unite('students', students, {});
  const moves = other.map(({ table, field, row }) => {
    const restOfKey = RECORDS[table].key.filter((column) => column !== field);
    const own = kept.find(
      (held) => held.table === table && restOfKey.every((name) => held.row[name] === row[name]),
    )?.row;
    return { table, field, row, own, values: own && unite(table, [own, row], pick(row, restOfKey)) };
  });

  // Any write to either record moves this, so choices cannot be applied to values that their author has not seen.
  const version = Math.max(...[...students, ...[...kept, ...other].map(({ row }) => row)].map(({ stamp }) => stamp));
  return { students, columns, moves, clashes, version };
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
