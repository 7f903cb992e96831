import { byKey } from '../../../common/queries/rows.js';
import { ROWS_LISTED } from '../../../common/rules/imports.js';

/**
 * Gives the `groups` of a preview, `{ outcome, reason, count }`, which between them hold every filled row, and the
 * `rows` in detail: the first of each group and of each notice, and all that the user has touched.
 */
export const listRows = (plan, settledRows, { problems, leftOut, notices }, { listed, choices, corrections }) => {
  if (plan.layout.missing.length > 0) return { groups: [], rows: [] };
  const firstProblems = [...byKey(problems.toReversed(), 'row').values()];
  const all = [
    ...firstProblems.map(({ row, code, match, changes }) => ({ row, outcome: 'failed', reason: code, match, changes })),
    ...settledRows,
    ...leftOut.map((entry) => ({ ...entry, outcome: 'leftOut' })),
  ].sort((a, b) => a.row - b.row);

  const most = listed ?? ROWS_LISTED;
  const wanted = new Set([
    ...[...choices, ...corrections].map(({ row }) => row),
    ...Object.values(notices).flatMap((rows) => rows.slice(0, most)),
  ]);
  const groups = new Map();
  for (const { row, outcome, reason } of all) {
    const group = groups.get(reason) ?? groups.set(reason, { outcome, reason, count: 0 }).get(reason);
    if (++group.count <= most) wanted.add(row);
  }

  const detail = (entry) => ({ ...entry, ...plan.rows.get(entry.row) });
  return { groups: [...groups.values()], rows: all.filter(({ row }) => wanted.has(row)).map(detail) };
};
