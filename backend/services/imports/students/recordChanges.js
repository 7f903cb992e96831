import { combine, questionIdOf } from '../../../../common/records/answers.js';
import { birthAsGiven, STUDENT_COLUMNS } from '../../../../common/rules/imports.js';
import { samePhone } from '../../../../common/rules/phones.js';
import { searchKey } from '../../../../common/rules/text.js';

const valueIn = (person, column) => {
  if (questionIdOf(column)) return person.answers[questionIdOf(column)] ?? null;
  return column === 'birthDate' ? birthAsGiven(person) : person[column];
};

const columnsWith = (fields) => [
  ...STUDENT_COLUMNS,
  ...fields.filter(questionIdOf).map((field) => ({ column: field, field })),
];

/** Whether another list says the same thing in its own way, or less exactly. */
const SAYS_NO_MORE = {
  fullName: (before, after) => searchKey(before) === searchKey(after),
  birthDate: (before, after, { age, otherBirths }) => Boolean(age || otherBirths) || before.startsWith(after),
  phone: samePhone,
};

/**
 * Where a row differs from its person's record, as `{ field, before, after, fills }`. One that `fills` loses nothing.
 * A row of our own export is taken to the letter: there, an emptied cell of one of the `fieldsRead` empties the field.
 */
export const changesOf = (entry, record, isExport, fieldsRead) =>
  columnsWith(fieldsRead).flatMap(({ column, field, rule }) => {
    const [before, after] = [valueIn(record, column), valueIn(entry.fields, column)];
    if (before === after) return [];
    const isUnsaid = after === null || (!fieldsRead.includes(field) && after === rule.getDefault());
    if (isUnsaid && !(isExport && fieldsRead.includes(field))) return [];
    if (before !== null && entry.defaulted?.includes(field)) return [];
    if (!isExport && SAYS_NO_MORE[column]?.(before, after, entry)) return [];
    return { field, before, after, fills: before === null || (column === 'birthDate' && after.startsWith(before)) };
  });

/** The record's fields as the form would send them with these changes. */
export const withChanges = (record, changes) => {
  const afterOf = new Map(changes.map(({ field, after }) => [field, after]));
  const values = Object.fromEntries(
    columnsWith([...afterOf.keys()]).map(({ column, field }) => [
      column,
      afterOf.has(field) ? afterOf.get(field) : valueIn(record, column),
    ]),
  );
  return combine({ answers: record.answers }, values);
};

/** Those of the `columns` that are new to a stored row. Setting the others too would rewrite each of its indexes. */
export const differingFrom = (stored, columns) =>
  Object.fromEntries(Object.entries(columns).filter(([column, value]) => value !== stored[column]));
