import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { findRows } from '../../../common/queries/rows.js';
import { SUBGROUPS } from '../../../common/rules/projects.js';
import { readScope } from '../../../common/scope/places.js';
import { everywhere, within } from '../../../common/scope/within.js';
import { FIGURE_RULES } from '../figures/figures.js';
import { readLines, subgroupTests } from '../figures/lines.js';
import { readTerms } from '../figures/selection.js';
import { linesOfItem } from '../progress/progress.js';

// A report's records are a Map from a course's id to `{ [studentId]: what it adds to each line }`: ids and numbers only.
// A figure that counts courses has them under NO_STUDENT.

export const NO_STUDENT = '';

const GROUPS = Object.keys(SUBGROUPS);

/** What a record adds to a line, or to one `group` of it. The lowest bits of its number say which groups it is in. */
export const amountIn = (number, group) =>
  !group || number & (1 << GROUPS.indexOf(group)) ? number >> GROUPS.length : 0;

const withKeptValues = (item, line) => ({
  ...line,
  kept: item[line.span],
  groups: GROUPS.filter((group) => item[group]).map((group) => ({ group, kept: item[group][line.span] })),
});

/** Each total that a report states, as `readLines` takes it, with its `kept` value, and those of its `groups` if any. */
export const linesOf = ({ progress, totals, filters, from }) =>
  progress
    ? progress.items.flatMap((item) => linesOfItem(item, progress).map((line) => withKeptValues(item, line)))
    : Object.entries(totals).map(([figure, kept]) => ({ figure, filters, from, kept }));

/** Counts `lines` of a report again, within its keeper's places. Gives what `readLines` does. */
export const recount = async (db, { regionIds, filters, to }, { lines, courseIds }, context) => {
  const seen = within(db, await readScope(everywhere(db), { regionIds }, { engine: context.engine }));
  const terms = await readTerms(seen, filters.projectId, context.now);
  return readLines(seen, lines, { to, terms, courseIds }, context);
};

/** The records of `lines`, given what `readLines` gave for them. */
export const recordsOf = (lines, { pickedBy }) => {
  const [records, zeros] = [new Map(), lines.map(() => 0)];
  const amountsOf = ({ id }, studentId) => {
    if (!records.has(id)) records.set(id, Object.create(null));
    return (records.get(id)[studentId] ??= [...zeros]);
  };
  lines.forEach((line, index) => {
    const { counts, sums } = FIGURE_RULES[line.figure];
    const selection = pickedBy(line);
    const tests = line.groups?.length > 0 ? subgroupTests(selection) : [];
    for (const fact of selection.facts) {
      // Many lines meet the same enrollment, so it holds on to its amounts.
      const holder = counts === 'course' ? fact.course : (fact.enrollment ?? fact);
      const amounts = (holder.amounts ??= amountsOf(fact.course, counts === 'course' ? NO_STUDENT : fact.person.id));
      const amount = sums ? amountIn(amounts[index]) + fact[sums] : 1;
      amounts[index] = tests.reduce((number, isIn, bit) => number | (isIn(fact) << bit), amount << GROUPS.length);
    }
  });
  return records;
};

/** The records that `asked.lines` count today. */
export const currentRecords = async (db, report, asked, context) =>
  recordsOf(asked.lines, await recount(db, report, asked, context));

export const packRecords = (records) =>
  [...records].map(([courseId, amounts]) => ({
    courseId,
    amounts: deflateRawSync(JSON.stringify(amounts)).toString('base64'),
  }));

export const readKeptRecords = async (db, match) =>
  new Map(
    (await findRows(db, 'keptRecords', match)).map(({ courseId, amounts }) => [
      courseId,
      JSON.parse(inflateRawSync(Buffer.from(amounts, 'base64'))),
    ]),
  );
