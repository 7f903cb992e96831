export const scoreHeadings = (t) => ['before', 'after', 'gain'].map((name) => t(`courseReport.${name}`));

export const scoreCells = ({ before, after, gain }, format) => [
  format.score(before),
  format.score(after),
  format.gain(gain),
];
