import { sql } from 'kysely';
import { translator } from '../../../common/locales/index.js';
import { whereAll } from '../../../common/queries/conditions.js';
import { storageOrder } from '../../../common/queries/plannerHints.js';
import { getReference } from '../../../common/queries/reference.js';
import { byKey } from '../../../common/queries/rows.js';
import { completionTerms } from '../../../common/queries/settings.js';
import { fieldsWhere } from '../../../common/records/columns.js';
import { RECORDS } from '../../../common/records/index.js';
import { filtersIn } from '../../../common/rules/periodReport.js';
import { indexReference } from '../../../common/rules/reference.js';
import { everywhere, scopeOf, within } from '../../../common/scope/within.js';
import { filterRules, requireAll } from '../../../common/writes/checks.js';
import { followMerges, prepareFilters } from '../figures/filters.js';

// Larger pages outlive the collector's quick passes, and the heap then grows by a hundred megabytes.
export const PAGE_ROWS = 200;

const readableFields = (withNames) =>
  fieldsWhere(RECORDS.students, ({ personal, inFigures }) => withNames || !personal || inFigures);

/**
 * What an export covers, and how it words things. Every table is read through this.
 * - `filters`: the period report's, all optional
 * - `withNames`: whether the columns that tell who someone is are given
 * - `inWords`: whether a choice such as a gender is given in `language`, or as the API's code
 */
export const selectData = async (
  db,
  { filters: { from, to, ...given }, withNames, inWords, language, now, engine },
) => {
  const filters = await followMerges(db, filtersIn(given));
  await requireAll(db, ...filterRules(filters));
  const { wantsCourse, wantsPerson, narrowsCourses, studentColumns } = await prepareFilters(db, filters);
  const readCourses = async (conditions) =>
    byKey(
      (await whereAll(db.selectFrom('courses').selectAll().orderBy('id'), conditions).execute()).filter(wantsCourse),
      'id',
    );
  const courses = await readCourses([
    from && ((eb) => eb('endDate', '>=', from)),
    to && ((eb) => eb('startDate', '<=', to)),
  ]);
  const reference = indexReference(await getReference(db), language);
  const t = translator(language);
  // For rows that are reached from a course or a student already seen, whose places need no second test.
  const onRolls = within(db, scopeOf(db) && { ...scopeOf(db), places: null });
  const columns = [...new Set(['id', ...readableFields(withNames), ...studentColumns])];
  const passing = (rows) => rows.filter((row) => wantsPerson({ id: row.id, gender: row.gender, row }));

  return {
    ...{ db, onRolls, from, to, withNames, inWords, language, t, reference },
    terms: await completionTerms(db, now),
    courses,
    readCourses,
    narrowsCourses: Boolean(narrowsCourses || from || to),
    paths: new Map(reference.regions.map(({ id }) => [id, reference.pathNames(id)])),

    /** Those of these students who pass the filters. */
    async readPeople(ids) {
      const students = onRolls.selectFrom('students').select(columns);
      return ids.length > 0 ? passing(await students.where('id', 'in', ids).orderBy('id').execute()) : [];
    },

    /** All who pass the filters, for a reader who sees every place. */
    async *pagesOfEveryone() {
      const order = storageOrder(engine);
      const page = everywhere(db)
        .selectFrom('students')
        .select([...columns, `${order} as position`])
        .orderBy(order);
      let rows = [];
      do {
        rows = await page
          .where(order, '>', rows.at(-1)?.position ?? '0')
          .limit(sql.lit(PAGE_ROWS))
          .execute();
        yield passing(rows);
      } while (rows.length === PAGE_ROWS);
    },
  };
};

/** The ids of the selected courses, in lots of about a page of rows. */
function* lotsOf({ courses }, rowsOf) {
  let [lot, rows] = [[], 0];
  for (const course of courses.values()) {
    lot.push(course.id);
    rows += Math.max(rowsOf(course), 1);
    if (rows < PAGE_ROWS) continue;
    yield lot;
    [lot, rows] = [[], 0];
  }
  if (lot.length > 0) yield lot;
}

/**
 * Pages of `{ row, course, person }` from a `query` whose rows have a `courseId` and a `studentId`, for the selected
 * courses and people. `rowsOf(course)` guesses how many rows a course has.
 */
export async function* pagesByCourse(selection, query, rowsOf = ({ capacity }) => capacity) {
  for (const courseIds of lotsOf(selection, rowsOf)) {
    const rows = await query.where('courseId', 'in', courseIds).execute();
    const people = byKey(await selection.readPeople([...new Set(rows.map(({ studentId }) => studentId))]), 'id');
    yield rows
      .map((row) => ({ row, course: selection.courses.get(row.courseId), person: people.get(row.studentId) }))
      .filter(({ person }) => person);
  }
}
