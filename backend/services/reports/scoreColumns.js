const LEFT_TO_RIGHT_MARK = '\u200e';

export const scoreHeadings = (t) => ['before', 'after', 'gain'].map((name) => t(`courseReport.${name}`));

// The mark keeps a sign before its number on an Arabic page.
export const scoreCells = ({ before, after, gain }, format) => [
  format.number(before),
  format.number(after),
  LEFT_TO_RIGHT_MARK + (gain > 0 ? '+' : '') + format.number(gain),
];
