import { REFERENCE_TABLES } from '../../../common/rules/reference.js';

const ENUM_WORDS = {
  'students.gender': 'gender',
  'teachers.gender': 'gender',
  'teachers.role': 'teacherRole',
  'courseStaff.role': 'teacherRole',
  'users.role': 'role',
  'courses.kind': 'courseKind',
  'documents.kind': 'documentKind',
  'attendance.status': 'mark',
  'regions.level': 'level',
};
const FLAGS = ['active', 'birthYearOnly', 'mustChangePassword'];
// These lead an entry, in the order of their forms.
const FIRST = ['fullName', 'name', 'title', 'kind', 'gender', 'birthDate', 'startDate', 'endDate'];
const RENAMED = { specialtyIds: 'specialties', subjectIds: 'subjects', parentId: 'place' };

// A column with no label is bookkeeping, and is not shown.
const labelOf = (column, t) =>
  [`history.field.${column}`, `field.${RENAMED[column] ?? column.replace(/Id$/, '')}`, `reference.${column}`]
    .map((key) => t(key, { defaultValue: '' }))
    .find(Boolean);

const wordValue = (entity, column, value, { t, format, nameOf }) => {
  if (value == null) return '';
  if (ENUM_WORDS[`${entity}.${column}`]) return t(`${ENUM_WORDS[`${entity}.${column}`]}.${value}`);
  if (FLAGS.includes(column)) return t(value ? 'shell.yes' : 'shell.no');
  if (column === 'qualifications') return format.parts(...JSON.parse(value));
  if (column === 'sizeBytes') return format.fileSize(value);
  if (column.endsWith('Ids')) return format.parts(...JSON.parse(value).map(nameOf));
  if (column.endsWith('Id') && column !== 'nationalId') return nameOf(value);
  if (column.endsWith('Date')) return format.date(value);
  return column.endsWith('At') ? format.dateTime(value) : String(value);
};

// A setting is a row of its own, and a birth year is stored as a date and a flag.
const wordValues = ({ entity, rowKey, action }, stored, wording) => {
  const values = entity === 'settings' && stored ? { [rowKey]: JSON.parse(stored.value) } : (stored ?? {});
  const words = Object.fromEntries(
    Object.entries(values).map(([column, value]) => [column, wordValue(entity, column, value, wording)]),
  );
  return values.birthDate && action !== 'update'
    ? { ...words, birthDate: wording.format.birth(values), birthYearOnly: '' }
    : words;
};

/** An entry's fields as `{ label, before, after }`, worded through `{ t, format, nameOf }`. */
export const describeFields = (entry, wording) => {
  const [before, after] = [entry.oldValues, entry.newValues].map((values) => wordValues(entry, values, wording));
  return [...new Set([...FIRST, ...Object.keys({ ...before, ...after })])]
    .map((column) => ({ label: labelOf(column, wording.t), before: before[column], after: after[column] }))
    .filter((field) => field.label && (field.before || field.after));
};

/** What an entry is about, a line each: its student, teacher or item, its course, and a mark's date. */
export const describeSubject = (entry, { t, format, nameOf }, shownId) => {
  const isOther = (id) => id && id !== shownId;
  const one = [
    isOther(entry.studentId) && (entry.studentName ?? t('history.deletedStudent')),
    entry.action !== 'signIn' && entry.personName,
    REFERENCE_TABLES.includes(entry.entity) && nameOf(entry.rowKey),
  ];
  return [
    ...(entry.batchSize === 1 ? one : []),
    isOther(entry.courseId) && (entry.courseTitle ?? t('history.deletedCourse')),
    entry.entity === 'attendance' && format.date(entry.rowKey.split('/').at(-1)),
  ]
    .filter(Boolean)
    .join('\n');
};
