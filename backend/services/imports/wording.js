import { LANGUAGES, translator } from '../../../common/locales/index.js';
import { columnLetter, importFieldLabel, NAME_PARTS, nameFieldsOf } from '../../../common/rules/imports.js';
import { isGarbled } from './values/damage.js';

const ITEMS_NAMED = 5;
// Beyond this many, a row is listed for its first problem only, which keeps the answer to a size that can be stored.
const PROBLEMS_IN_FULL = 5000;
const ROW_NUMBERS = /^(n[°ºo]?\.?|#|num[ée]ro|id|م|ر\.?ت|(ال)?رقم)$/i;
const OUR_HEADINGS = new Set(
  LANGUAGES.map(translator).flatMap((t) => [t('imports.sheet.row'), t('imports.sheet.problem')]),
);

/** Whether a column is one of the two that the spreadsheet of failed rows adds. */
export const isOurColumn = ({ heading }) => OUR_HEADINGS.has(heading);

export const headingAt = (columns, index) => columns[index].heading || columnLetter(index);

const listOf = (t, items) =>
  items.slice(0, ITEMS_NAMED).join(t('imports.comma')) + (items.length > ITEMS_NAMED ? '…' : '');

/** Gives a function that words a cause. No message quotes a person's details, since answers are stored. */
export const causeWriter = (t) => {
  const worded = new Map();
  return ({ code, values }) => {
    const key = code + JSON.stringify(values);
    if (!worded.has(key))
      worded.set(
        key,
        t(`imports.cause.${code}`, {
          ...values,
          places: listOf(t, values?.places ?? []),
          defaults: [{ scope: `errors.${code}` }],
        }),
      );
    return worded.get(key);
  };
};

export const wordProblems = (problems, { columns }, t, withDetails) => {
  const causeOf = causeWriter(t);
  const columnOf = (field) => {
    if (!field) return '';
    const sources = field === 'fullName' ? [field, ...NAME_PARTS] : nameFieldsOf(field);
    const index = columns.findIndex((column) => sources.includes(column.field));
    return index < 0 ? importFieldLabel(t, field) : headingAt(columns, index);
  };
  return problems
    .toSorted((a, b) => a.row - b.row)
    .filter(({ row }, index, all) => index < PROBLEMS_IN_FULL || row !== all[index - 1].row)
    .map(({ row, field, code, values, name, value }) => ({
      row,
      column: columnOf(field),
      field,
      code,
      message: causeOf({ code, values }),
      ...(withDetails && { name, value }),
    }));
};

export const wordNotices = (notices, { sheets, sheet, columns }, t) => {
  const notice = (code, values, more) => ({ code, message: t(`imports.notice.${code}`, values), ...more });
  const unread = columns.flatMap((column, index) =>
    column.field || !column.example || isOurColumn(column) || ROW_NUMBERS.test(column.heading)
      ? []
      : headingAt(columns, index),
  );
  const aboutRows = ([code, rows]) => {
    const where = t('imports.whichRows', { count: rows.length, rows: listOf(t, rows) });
    return notice(code, { where }, { count: rows.length, rows });
  };
  return [
    ...(columns.some(({ heading }) => isGarbled(heading)) ? [notice('garbled_headings')] : []),
    ...Object.entries(notices).map(aboutRows),
    ...(sheets.length > 1 ? [notice('one_sheet', { sheet })] : []),
    ...(unread.length > 0 ? [notice('unread_columns', { columns: listOf(t, unread) })] : []),
  ];
};
