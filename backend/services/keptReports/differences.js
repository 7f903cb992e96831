import { matching } from '../../../common/queries/conditions.js';
import { byKey, findRows, pageOfList } from '../../../common/queries/rows.js';
import { validate } from '../../../common/rules/fields.js';
import { keptLineSchema } from '../../../common/rules/projects.js';
import { found } from '../../../common/rules/refusal.js';
import { everywhere } from '../../../common/scope/within.js';
import { FIGURE_RULES } from '../figures/figures.js';
import { amountIn, currentRecords, linesOf, readKeptRecords, recount } from './keptRecords.js';
import { getKeptReport } from './keptReports.js';
import { readReasons } from './reasons.js';

// How a sensitive total has moved would tell a viewer whose answer it was.
const isTold = ({ kept }) => kept !== null;

/** The totals of a kept report that today's register no longer gives, and then a progress table's women and youth. */
export const listDifferences = async (db, { id }, context) => {
  const report = await getKeptReport(db, { id });
  const lines = linesOf(report).filter(isTold);
  const { valuesOf } = await recount(db, report, { lines }, context);
  const items = lines
    .flatMap((line) => {
      const { figure, indicatorId, span, kept, groups = [] } = line;
      const counts = valuesOf(line);
      return [{ kept }, ...groups].map((stated, index) => ({
        figure,
        indicatorId,
        span,
        ...stated,
        now: counts[index],
      }));
    })
    .filter(({ kept, now }) => kept !== now)
    .sort((first, second) => Boolean(first.group) - Boolean(second.group));
  return { items, total: items.length };
};

/** What each person, enrollment or course added to a figure on each of two `sides`: `{ kept, now }`. */
const compareRecords = ({ figure, group }, sides, survivorOf) => {
  const isOfPeople = FIGURE_RULES[figure].counts === 'person';
  const rows = new Map();
  for (const [side, { records, index }] of Object.entries(sides)) {
    const counted = new Set();
    for (const [courseId, students] of records) {
      for (const [recordedId, numbers] of Object.entries(students)) {
        const amount = amountIn(numbers[index], group);
        if (!amount) continue;
        const studentId = survivorOf(recordedId);
        const key = isOfPeople ? studentId : `${studentId}/${courseId}`;
        if (!rows.has(key)) rows.set(key, { key, studentId, courseIds: [], kept: 0, now: 0, wasMerged: false });
        const row = rows.get(key);
        if (!row.courseIds.includes(courseId)) row.courseIds.push(courseId);
        row.wasMerged ||= recordedId !== studentId;
        if (!isOfPeople || FIGURE_RULES[figure].sums || !counted.has(recordedId)) row[side] += amount;
        counted.add(recordedId);
      }
    }
  }
  return [...rows.values()];
};

const readNames = async (db, table, column, ids) =>
  byKey(
    await db
      .selectFrom(table)
      .select(['id', column])
      .where(matching({ id: ids }))
      .execute(),
    'id',
  );

/** One page of the records by which a kept total differs, each with why. Whom the caller can't see has no name or id. */
export const listDifferingRecords = async (db, { id, ...query }, context) => {
  const report = await getKeptReport(db, { id });
  const { figure, indicatorId, span, group, ...page } = validate(keptLineSchema, query);
  const lines = linesOf(report);
  const isAsked = (line) =>
    line.figure === figure && (!report.progress || (line.indicatorId === indicatorId && line.span === span));
  const line = found(lines.filter(isTold).find(isAsked));
  if (!report.hasRecords) return { items: [], total: 0 };

  const merges = byKey(await findRows(everywhere(db), 'merges', {}), 'id');
  const sides = {
    kept: { records: await readKeptRecords(db, { reportId: id }), index: lines.indexOf(line) },
    now: { records: await currentRecords(db, report, { lines: [line] }, context), index: 0 },
  };
  const differing = compareRecords({ figure, group }, sides, (kept) => merges.get(kept)?.studentId ?? kept)
    .filter(({ kept, now }) => kept !== now)
    .sort((first, second) => first.now - first.kept - (second.now - second.kept) || (first.key < second.key ? -1 : 1));

  const { items: rows, total } = pageOfList(differing, page);
  const students = await readNames(
    db,
    'students',
    'fullName',
    rows.map(({ studentId }) => studentId),
  );
  const courses = await readNames(
    db,
    'courses',
    'title',
    rows.flatMap(({ courseIds }) => courseIds),
  );
  const reasonFor = await readReasons(everywhere(db), { report, line, group, rows }, context);
  const items = rows.map((row) => ({
    studentId: students.get(row.studentId)?.id ?? null,
    fullName: students.get(row.studentId)?.fullName ?? null,
    courses: row.courseIds.map((courseId) => ({ courseId, courseTitle: courses.get(courseId)?.title ?? null })),
    kept: row.kept,
    now: row.now,
    ...reasonFor(row),
  }));
  return { items, total };
};
