// How a row that is no record looks.

const TOTAL =
  /^((sous|sub|grand|ss?)[-/. ]*)?(totals?|totaux|tot\.|effectifs?|ensemble|(ال)?مجموع|(ال)?[إا]جمالي)(?!\p{L})/iu;
const NOTE = new RegExp(
  `^((sources?|notes?|المصدر|ملاحظة|hommes|femmes|men|women|الذكور|الإناث) ?(:|=|$)|n\\.?b\\b|\\*|\`{3}|nombre |dont |` +
    `fait [àa] |arr[êe]t[ée]e? |signature|visa |cachet|l[ea] (coordinat|direct|responsable|chef |format|président)|` +
    `page \\d|(ال)?عدد |(ال)?توقيع|حرر )`,
  'iu',
);

export const countFilled = (cells) => cells.filter(Boolean).length;
export const hasLetters = (text) => /\p{L}/u.test(text);
export const isTotal = (text) => TOTAL.test(text);

/** `total` or `note` for a row that starts as totals, or as sources and signatures do. */
export const remarkIn = ({ cells }) => {
  const first = cells.find(hasLetters) ?? cells.find(Boolean) ?? '';
  if (isTotal(first)) return 'total';
  return NOTE.test(first) ? 'note' : null;
};
