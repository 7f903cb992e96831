// Each of these gives the change to an import's options that records a decision of the user's.

/** `about` is `{ row }` or `{ reason }`. Without a `choice`, the one made earlier is taken back. */
export const choosing = ({ choices }, about, choice) => ({
  choices: [
    ...choices.filter(({ row, reason }) => row !== about.row || reason !== about.reason),
    ...(choice ? [{ ...about, ...choice }] : []),
  ],
});

/** `texts` are the row's new cells by field. With null, its corrections are taken back. */
export const correcting = ({ corrections }, row, texts) => ({
  corrections: [
    ...corrections.filter((other) => other.row !== row || (texts && !(other.field in texts))),
    ...Object.entries(texts ?? {}).map(([field, text]) => ({ row, field, text })),
  ],
});

/** `decision` is `{ to }` or `{ create, parentId }` for each of these unknown values, or null for none. */
export const matching = ({ matches }, entries, decision) => ({
  matches: [
    ...matches.filter((match) => !entries.some(({ field, value }) => field === match.field && value === match.value)),
    ...(decision ? entries.map(({ field, value }) => ({ field, value, ...decision })) : []),
  ],
});

export const hasDecisions = ({ columns, matches, corrections, choices }) =>
  Boolean(columns) || matches.length + corrections.length + choices.length > 0;
