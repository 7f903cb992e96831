import { localName, REFERENCE_TABLES } from '../../../common/rules/reference.js';
import { keyFromText } from '../../../common/schema/tables.js';
import { labelOf, wordValue } from '../records/fieldWords';

// These lead an entry, in the order of their forms.
const FIRST = ['fullName', 'name', 'title', 'kind', 'gender', 'birthDate', 'startDate', 'endDate'];
// A change that took longer than this to arrive is told with both its times.
const PROMPT_MS = 60_000;

const namerFor =
  ({ deletedItems }, { language, nameOf }) =>
  (id) =>
    deletedItems[id] ? localName(deletedItems[id], language) : nameOf(id);

// Before 0.3.0 the flag was kept only when it changed. A move from one 1 July to another was then between two years.
const birthIn = (values, { oldValues, newValues }) => ({
  birthYearOnly: [oldValues, newValues].every((side) => side?.birthDate?.endsWith('-07-01')),
  ...values,
});

const wordValues = (entry, stored, wording) => {
  if (!stored) return {};
  const { entity, rowKey } = entry;
  // A setting is a row of its own.
  const values = entity === 'settings' ? { [rowKey]: JSON.parse(stored.value) } : stored;
  const naming = { ...wording, nameOf: namerFor(entry, wording) };
  return {
    ...Object.fromEntries(Object.keys(values).map((field) => [field, wordValue(entity, field, values[field], naming)])),
    ...(values.birthDate && { birthDate: wording.format.birth(birthIn(values, entry)), birthYearOnly: '' }),
    ...(values.marked === 0 && { status: wording.t('history.unmarked') }),
    // The subject says which document it is.
    ...(entity === 'documents' && { kind: '' }),
  };
};

/** An entry's fields as `{ column, label, before, after }`, worded through `{ t, format, language, find, nameOf }`. */
export const describeFields = (entry, wording) => {
  const [before, after] = [entry.oldValues, entry.newValues].map((values) => wordValues(entry, values, wording));
  return [...new Set([...FIRST, ...Object.keys({ ...before, ...after })])]
    .map((column) => ({
      column,
      label: labelOf(column, wording.t, wording.nameOf),
      before: before[column],
      after: after[column],
    }))
    .filter((field) => field.label && (field.before || field.after));
};

/** What an entry is about, a line each: its student, teacher, item or document, its course, and a mark's date. */
export const describeSubject = (entry, wording, shownId) => {
  const { t, format } = wording;
  const { entity, rowKey } = entry;
  const isOther = (id) => id && id !== shownId;
  const one = [
    isOther(entry.studentId) && (entry.studentName ?? t('history.deletedStudent')),
    entry.action !== 'signIn' && entry.personName,
    REFERENCE_TABLES.includes(entity) && namerFor(entry, wording)(rowKey),
    entity === 'documents' && t(`documentKind.${keyFromText(entity, rowKey).kind}`),
    entity === 'certificates' && rowKey,
  ];
  return [
    ...(entry.batchSize === 1 ? one : []),
    isOther(entry.courseId) && (entry.courseTitle ?? t('history.deletedCourse')),
    entity === 'attendance' && rowKey && format.date(keyFromText(entity, rowKey).sessionDate),
  ]
    .filter(Boolean)
    .join('\n');
};

/** Who made a change and when, and on a second line when it arrived, if it had to wait. */
export const describeOrigin = ({ userName, savedAt, at }, { t, format }) => {
  const hasWaited = Date.parse(at) - Date.parse(savedAt) > PROMPT_MS;
  const made = format.parts(userName ?? t('history.system'), format.dateTime(hasWaited ? savedAt : at));
  return hasWaited ? `${made}\n${t('history.arrived', { time: format.dateTime(at) })}` : made;
};
