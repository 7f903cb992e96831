import { columnLetter, importFieldLabel, NAME_PARTS, nameFieldsOf } from '../../../common/rules/imports.js';
import { isGarbled } from './values/damage.js';

const ITEMS_NAMED = 5;
// Beyond this many, a row is listed for its first problem only, which keeps the answer to a size that can be stored.
const PROBLEMS_IN_FULL = 5000;

export const headingAt = (columns, index) => columns[index].heading || columnLetter(index);

/** A field's label, by the `layout` of a plan. */
export const labelIn = ({ questionNames }, t, field) => importFieldLabel(t, field, (id) => questionNames[id]);

const listOf = (t, items, most = ITEMS_NAMED) =>
  items.slice(0, most).join(t('imports.comma')) + (items.length > most ? '…' : '');

/** Gives a function that words a cause. */
export const causeWriter = (t) => {
  const worded = new Map();
  return ({ code, values }) => {
    const key = code + JSON.stringify(values);
    if (!worded.has(key))
      worded.set(
        key,
        t(`imports.cause.${code}`, {
          holder: t('imports.anotherPerson'),
          ...values,
          places: listOf(t, values?.places ?? []),
          defaults: [{ scope: `errors.${code}` }],
        }),
      );
    return worded.get(key);
  };
};

/** Without `withDetails`, nothing quotes a cell or names a person, so the problems can be stored. */
export const wordProblems = (problems, layout, t, withDetails) => {
  const { columns } = layout;
  const causeOf = causeWriter(t);
  const columnOf = (field) => {
    if (!field) return '';
    const sources = field === 'fullName' ? [field, ...NAME_PARTS] : nameFieldsOf(field);
    const index = columns.findIndex((column) => sources.includes(column.field));
    const isTicked = field !== 'fullName' && columns.filter((column) => column.field === field).length > 1;
    return index < 0 || isTicked ? labelIn(layout, t, field) : headingAt(columns, index);
  };
  return problems
    .toSorted((a, b) => a.row - b.row)
    .filter(({ row }, index, all) => index < PROBLEMS_IN_FULL || row !== all[index - 1].row)
    .map(({ row, field, code, values, value, match }) => ({
      row,
      column: columnOf(field),
      field,
      code,
      message: causeOf({ code, values: match && withDetails ? { ...values, holder: match.fullName } : values }),
      holderId: match?.id,
      ...(withDetails && { value }),
    }));
};

/** What was decided about the file as a whole, and about its columns. */
const noticesOfLayout = ({ layout, hidesSomething }, t) => {
  const { sheets, sheet, columns } = layout;
  const aboutColumns = (code, test, describe = (index) => headingAt(columns, index)) => {
    const indexes = columns.flatMap((column, index) => (column.example && test(column) ? index : []));
    return indexes.length > 0 && { code, columns: indexes, values: { columns: listOf(t, indexes.map(describe), 20) } };
  };
  const readAs = (index) =>
    t('imports.readAs', { column: headingAt(columns, index), field: labelIn(layout, t, columns[index].field) });
  const others = sheets.filter((name) => name !== sheet);
  return [
    columns.some(({ heading }) => isGarbled(heading)) && { code: 'garbled_headings' },
    others.length > 0 && { code: 'one_sheet', values: { sheet, others: listOf(t, others) } },
    aboutColumns('unread_columns', ({ field, reason }) => !field && !['ours', 'row_numbers'].includes(reason)),
    aboutColumns('guessed_columns', ({ field, reason }) => field && reason === 'contents', readAs),
    aboutColumns('hidden_columns', ({ field, hidden }) => field && hidden),
    hidesSomething && { code: 'hidden_parts' },
  ].filter(Boolean);
};

export const wordNotices = ({ notices, leftOut }, plan, fileNotices, t) => {
  const remarks = leftOut.filter(({ reason }) => ['total', 'note'].includes(reason)).map(({ row }) => row);
  const aboutRows = Object.entries({ ...notices, ...(remarks.length > 0 && { rows_ignored: remarks }) }).map(
    ([code, rows]) => ({
      code,
      count: rows.length,
      rows,
      values: { where: t('imports.whichRows', { count: rows.length, rows: listOf(t, rows) }) },
    }),
  );
  return [...fileNotices, ...noticesOfLayout(plan, t), ...aboutRows].map(({ values, ...notice }) => ({
    ...notice,
    message: t(`imports.notice.${notice.code}`, values),
  }));
};
