import { LIST_OF_FIELD, MAX_IMPORT_ROWS, nameFieldsOf, tooManyRows } from '../../../../common/rules/imports.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { uniqueKey } from '../../../../common/rules/text.js';

// Longer than any rule allows, so that the rule still refuses it.
const LONGEST_CELL = 300;
// What several rows can share through one merged cell. A merged name is one person.
const SHARED_FIELDS = new Set([...LEVELS.flatMap(nameFieldsOf), ...Object.keys(LIST_OF_FIELD), 'gender', 'phone']);
const NOTHING = /^([-–—_./\s]+|\?|n\/a|n\.a\.?|n\/d|null|none|n[ée]ant|aucune?|ras|لا يوجد|لا توجد|لا شيء|بدون)$/i;
const TOTAL = /^((sous|sub|grand)[- ]?)?(totals?|totaux|effectifs?|ensemble|(ال)?مجموع|(ال)?[إا]جمالي)(?!\p{L})/iu;
const REMARK = new RegExp(
  `^((sources?|notes?|المصدر|ملاحظة|hommes|femmes|men|women|الذكور|الإناث) ?(:|=|$)|n\\.?b\\b|\\*|\`{3}|nombre |dont |` +
    `fait [àa] |arr[êe]t[ée]e? |signature|visa |cachet|l[ea] (coordinat|direct|responsable|chef |format|président)|` +
    `page \\d|(ال)?عدد |(ال)?توقيع|حرر )`,
  'iu',
);

export const countFilled = (cells) => cells.filter(Boolean).length;
export const hasLetters = (text) => /\p{L}/u.test(text);
export const isTotal = (text) => TOTAL.test(text);

/** Whether a row starts as totals, sources and signatures do. */
export const startsAsRemark = ({ cells }) => {
  const first = cells.find(hasLetters) ?? cells.find(Boolean);
  return isTotal(first) || REMARK.test(first);
};

/**
 * Gives each row its `texts` by field, and keeps those that `classify` calls a `record`.
 * A `blank` row is passed over in silence, and a `remark` with a notice.
 */
export const readRecords = (table, findings, classify) => {
  const columns = table.fields.flatMap((field, column) =>
    field ? { field, column, isShared: SHARED_FIELDS.has(field) } : [],
  );
  // Lists made for printing repeat their header on each page.
  const repeatsHeader = ({ cells }) => columns.every(({ column }) => cells[column] === table.headings[column]);
  const records = [];
  for (const row of table.rows) {
    row.texts = {};
    for (const { field, column, isShared } of columns) {
      const text = row.cells[column] || (isShared && row.merged?.[column]) || '';
      row.texts[field] = NOTHING.test(text) ? '' : text.slice(0, LONGEST_CELL);
    }
    const kind = repeatsHeader(row) ? 'blank' : classify(row);
    if (kind === 'record') records.push(row);
    if (kind === 'remark') findings.notice('rows_ignored', row.number);
  }
  if (records.length > MAX_IMPORT_ROWS) throw tooManyRows();
  return records;
};

export const placeName = (texts, level) =>
  texts[level] || texts[`${level}Fr`] || texts[`${level}Ar`] || texts[`${level}En`] || '';

/**
 * Repeats the places of the row above in a row's empty place cells, as far down as `deepestOf(texts)`.
 * It stops where the two rows name different places: a new department does not inherit the last one's municipality.
 */
export const fillPlacesDown = (records, findings, deepestOf) => {
  records.forEach(({ number, texts }, index) => {
    const above = records[index - 1]?.texts ?? {};
    for (const level of LEVELS.slice(0, deepestOf(texts) + 1)) {
      const [own, inherited] = [placeName(texts, level), placeName(above, level)];
      if (own && uniqueKey(own) !== uniqueKey(inherited)) return;
      if (own || !inherited) continue;
      for (const field of nameFieldsOf(level)) if (field in texts) texts[field] = above[field];
      findings.notice('filled_down', number);
    }
  });
};
