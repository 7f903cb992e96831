// Problems of identity, which can be settled for all their rows at once. Other problems share one list.
const GROUPED_PROBLEMS = ['id_held', 'record_of_another'];

const problemsByRow = (problems) => {
  const byRow = new Map();
  for (const problem of problems) byRow.get(problem.row)?.push(problem) ?? byRow.set(problem.row, [problem]);
  return byRow;
};

/** A preview's rows, each with its `problems`. An import's answer lists only those that it did not add. */
export const rowsOf = ({ rows, problems, skipped, leftOut }, { corrections }) => {
  const byRow = problemsByRow(problems);
  const corrected = new Set(corrections.map(({ row }) => row));
  const listed = rows ?? [
    ...[...byRow.values()].map(([{ row, name, code }]) => ({ row, name, outcome: 'failed', reason: code })),
    ...skipped.map((entry) => ({ ...entry, outcome: 'known' })),
    ...leftOut.map((entry) => ({ ...entry, outcome: 'leftOut' })),
  ];
  return listed.map((entry) => ({ ...entry, problems: byRow.get(entry.row), isCorrected: corrected.has(entry.row) }));
};

/** Sorts rows into `{ outcome, reason, count, rows }`. A preview has `counts` of its own, since it lists only the first. */
export const groupRows = (rows, counts = rows) => {
  const groups = new Map();
  const groupOf = ({ outcome, reason: given }) => {
    const reason = outcome === 'failed' && !GROUPED_PROBLEMS.includes(given) ? undefined : given;
    const key = `${outcome} ${reason}`;
    return groups.get(key) ?? groups.set(key, { key, outcome, reason, count: 0, rows: [] }).get(key);
  };
  for (const counted of counts) groupOf(counted).count += counted.count ?? 1;
  for (const row of rows) groupOf(row).rows.push(row);
  return [...groups.values()];
};
