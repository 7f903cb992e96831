const LEFT_TO_RIGHT_MARK = '\u200e';

export const scoreHeadings = (t) => ['before', 'after', 'gain'].map((name) => t(`courseReport.${name}`));

// The mark keeps a sign before its number on an Arabic page.
export const signed = (gain, format) => LEFT_TO_RIGHT_MARK + (gain > 0 ? '+' : '') + format.score(gain);

export const scoreCells = ({ before, after, gain }, format) => [
  format.score(before),
  format.score(after),
  signed(gain, format),
];
