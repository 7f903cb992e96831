import { REFERENCE_TABLES } from '../../../common/rules/reference.js';
import { labelOf, wordValue } from '../records/fieldWords';

// These lead an entry, in the order of their forms.
const FIRST = ['fullName', 'name', 'title', 'kind', 'gender', 'birthDate', 'startDate', 'endDate'];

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
