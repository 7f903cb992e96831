const SPREADSHEET_ERROR = /^#(N\/A|[\p{Lu}/0]+[!?]|#+)$/u;
// What Arabic or accents become in the wrong encoding: "ãÍãÏ", "AÃ¯ssata", "Ù…Ø­", "A‹ssata", "Aيssata".
const WRONG_ENCODING = /\ufffd|[À-ÿ]{3}|[ÃÂØÙ][¡-¿€‚ƒ„…†‡ˆ‰Š‹]|â€|[a-zA-Z][‚ƒ„†‡ˆ‰‹•ء-ي][a-z]|[a-z][ŽŠ]|[طظ][§¨©±³¹]/;
// A format without Arabic saves each of its letters as a question mark.
const LOST_LETTERS = /\?{3}/;

const DAMAGES = [
  ['cell_error', SPREADSHEET_ERROR],
  ['wrong_encoding', WRONG_ENCODING],
  ['letters_lost', LOST_LETTERS],
];
const ANY_DAMAGE = new RegExp(DAMAGES.map(([, { source }]) => source).join('|'), 'u');

export const isGarbled = (text) => WRONG_ENCODING.test(text);

/** The faults of a row that was spoilt on its way into the file, as `{ field, code }`. */
export const findDamage = ({ cells, texts, isCorrected, otherHeader }, { isText, headings, columns }) => {
  if (otherHeader && !isCorrected) return [{ field: null, code: 'other_table', values: { row: otherHeader } }];
  const isStray = (cell, index) => cell && index >= headings.length && !columns[index]?.field;
  if (isText && !isCorrected && headings.length > 0 && cells.length > headings.length && cells.some(isStray))
    return [{ field: null, code: 'too_many_cells' }];
  const faults = [];
  for (const field in texts) {
    if (ANY_DAMAGE.test(texts[field]))
      faults.push({ field, code: DAMAGES.find(([, pattern]) => pattern.test(texts[field]))[0] });
  }
  return faults;
};
