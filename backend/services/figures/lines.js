import { SUBGROUPS } from '../../../common/rules/projects.js';
import { isInGroup } from './breakdowns.js';
import { readFacts } from './facts.js';
import { FIGURE_RULES } from './figures.js';
import { prepareFilters } from './filters.js';
import { select } from './selection.js';
import { figureCounter } from './tally.js';

const remembering = (make) => {
  const made = new Map();
  return (...keys) => made.get(keys.join()) ?? made.set(keys.join(), make(...keys)).get(keys.join());
};

/** For each of `SUBGROUPS`, the test of whether a fact is in it. */
export const subgroupTests = (selection) => Object.values(SUBGROUPS).map((group) => isInGroup(selection, group));

// A course is neither a woman nor young.
const hasSubgroups = (figure) => FIGURE_RULES[figure].counts !== 'course';

/**
 * Reads the register once for many `lines`, each `{ figure, filters, from }`, that all run until `to`.
 * Gives all the `facts`, and `pickedBy(line)`: the selection of those that the line's figure takes in.
 * `valuesOf(line)` lists its value, and then that among each of `SUBGROUPS` if it has them.
 * A line may count by a sensitive answer, whoever asks: see services/sensitive before a viewer is told of it.
 */
export const readLines = async (db, lines, { to, terms, courseIds }, context) => {
  const prepared = new Map();
  const options = { until: to, forTotals: true, idsByAnswer: new Map() };
  for (const text of new Set(lines.map(({ filters }) => JSON.stringify(filters))))
    prepared.set(text, await prepareFilters(db, JSON.parse(text), options));
  const starts = [...new Set(lines.map(({ from }) => from))].sort();
  const allFilters = [...prepared.values()];

  const read = await readFacts(
    db,
    {
      from: starts[0] ?? to,
      to,
      terms,
      courseIds,
      figures: lines.map(({ figure }) => figure),
      sliceOf: (date) => starts.findLastIndex((start) => start <= date),
      wantsCourse: (course) => allFilters.some(({ wantsCourse }) => wantsCourse(course)),
      studentColumns: allFilters.flatMap(({ studentColumns }) => studentColumns),
    },
    context,
  );
  const since = remembering((from) =>
    from === starts[0] ? read.facts : read.facts.filter(({ on, dueUntil }) => (dueUntil ?? on) >= from),
  );
  const selectionOf = remembering((filters, from) => select(read, prepared.get(filters).narrow(since(from)), from));

  const pickedBy = ({ figure, filters, from }) => {
    const selection = selectionOf(JSON.stringify(filters), from);
    return { ...selection, facts: FIGURE_RULES[figure].pick(selection) };
  };

  // The lines that share their filters and their start are counted in one pass.
  const totalsOf = remembering((filters, from) => {
    const selection = selectionOf(filters, from);
    const sharing = lines.filter((line) => line.from === from && JSON.stringify(line.filters) === filters);
    const figures = [...new Set(sharing.map(({ figure }) => figure))];
    return figureCounter(selection, figures)(selection, figures, subgroupTests(selection));
  });
  const valuesOf = ({ figure, filters, from }) =>
    totalsOf(JSON.stringify(filters), from)
      .slice(0, hasSubgroups(figure) ? undefined : 1)
      .map((totals) => totals[figure]);
  return { facts: read.facts, pickedBy, valuesOf };
};
