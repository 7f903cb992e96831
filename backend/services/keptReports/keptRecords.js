import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { findRows } from '../../../common/queries/rows.js';
import { readScope } from '../../../common/scope/places.js';
import { everywhere, within } from '../../../common/scope/within.js';
import { FIGURE_RULES } from '../figures/figures.js';
import { readLines } from '../figures/lines.js';
import { readTerms } from '../figures/selection.js';
import { linesOfItem } from '../progress/progress.js';

// A report's records are a Map from a course's id to `{ [studentId]: what it adds to each line }`: ids and numbers only.
// A figure that counts courses has them under NO_STUDENT.

export const NO_STUDENT = '';

/** Each total that a report states, as `readLines` takes it, with its `kept` value. */
export const linesOf = ({ progress, totals, filters, from }) =>
  progress
    ? progress.items.flatMap((item) => linesOfItem(item, progress).map((line) => ({ ...line, kept: item[line.span] })))
    : Object.entries(totals).map(([figure, kept]) => ({ figure, filters, from, kept }));

/** Counts `lines` of a report again, within its keeper's places. Gives a function from a line to its facts. */
export const recount = async (db, { regionIds, filters, to }, { lines, courseIds }, context) => {
  const seen = within(db, await readScope(everywhere(db), { regionIds }, { engine: context.engine }));
  const terms = await readTerms(seen, filters.projectId, context.now);
  const { pickedBy } = await readLines(seen, lines, { to, terms, courseIds }, context);
  return (line) => pickedBy(line).facts;
};

/** The records that `asked.lines` count today. */
export const currentRecords = async (db, report, asked, context) => {
  const factsOf = await recount(db, report, asked, context);
  const records = new Map();
  asked.lines.forEach((line, index) => {
    const { counts, sums } = FIGURE_RULES[line.figure];
    for (const fact of factsOf(line)) {
      if (!records.has(fact.course.id)) records.set(fact.course.id, Object.create(null));
      const studentId = counts === 'course' ? NO_STUDENT : fact.person.id;
      const amounts = (records.get(fact.course.id)[studentId] ??= Array(asked.lines.length).fill(0));
      amounts[index] = sums ? amounts[index] + fact[sums] : 1;
    }
  });
  return records;
};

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
