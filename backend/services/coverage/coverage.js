import { sql } from 'kysely';
import { inRegion, reachesCompletion, whereAll } from '../../../common/queries/conditions.js';
import { ENROLLED_STUDENT, groupingBy, selectRollsByCourse } from '../../../common/queries/plannerHints.js';
import { byKey, findRow, findRows } from '../../../common/queries/rows.js';
import { completionTerms } from '../../../common/queries/settings.js';
import { COVERAGE_COUNTS, coverageSchema } from '../../../common/rules/coverage.js';
import { validate } from '../../../common/rules/fields.js';
import { filtersIn } from '../../../common/rules/periodReport.js';
import { levelBelow } from '../../../common/rules/reference.js';
import { inPlaces, liesWithin } from '../../../common/scope/places.js';
import { forFigures, scopeOf } from '../../../common/scope/within.js';
import { filterRules, requireAll } from '../../../common/writes/checks.js';
import { TRAINING_KINDS } from '../figures/figures.js';
import { followMerges } from '../figures/filters.js';

/** The user's places under `parent`, at the first level where there is more than one. */
const placesUnder = async (db, parent) => {
  const scope = scopeOf(db);
  const own = await findRows(db, 'regions', { id: Object.values(scope?.places ?? {}).flat() });
  const isSeen = (place) => liesWithin(scope, place) || own.some((part) => part[`${place.level}Id`] === place.id);
  const descend = async (above) => {
    if (above?.level === 'village') return { level: 'village', groups: [above].filter(isSeen) };
    const groups = (await findRows(db, 'regions', { parentId: above?.id ?? null })).filter(isSeen);
    const deeper = groups.length === 1 && (await descend(groups[0]));
    return deeper.groups?.length > 0 ? deeper : { level: levelBelow(above?.level), groups };
  };
  return descend(parent);
};

const cooperativesIn = async (db, regionId) => {
  const all = whereAll(db.selectFrom('cooperatives'), [regionId && (await inRegion(db, 'cooperatives', regionId))]);
  const groups = (await all.selectAll().execute()).filter((cooperative) => liesWithin(scopeOf(db), cooperative));
  return { level: 'cooperative', groups };
};

const selectPeople = async (db, level, regionId) => {
  const students = forFigures(db).selectFrom('students');
  if (level === 'cooperative') {
    const isThere = regionId && (await inRegion(db, 'cooperatives', regionId));
    return whereAll(students, [isThere && sql`cooperativeId in (select id from cooperatives where ${isThere})`]);
  }
  return whereAll(students, [
    regionId && (await inRegion(db, 'students', regionId)),
    // An outsider who trains here is not of the user's places, though their state may have a row.
    scopeOf(db)?.places && inPlaces(scopeOf(db), 'students'),
  ]);
};

/** Gives a function that counts `people` in small groups, and pairs each count with the row that it adds to. */
const counterFor = async (db, level, rows) => {
  // By village, which the indexes hold, and not by the places above it.
  const key = level === 'cooperative' ? 'cooperativeId' : 'villageId';
  const rowOf = byKey(rows, 'id');
  if (key !== `${level}Id`) {
    const villages = db
      .selectFrom('regions')
      .select(['id', `${level}Id as rowId`])
      .where('level', '=', 'village');
    for (const { id, rowId } of await villages.execute()) rowOf.set(id, rowOf.get(rowId));
  }
  return async (people, ...more) => {
    const figures = [sql`count(*)`.as('count'), sql`sum(gender = 'female')`.as('women'), ...more];
    const counts = await people
      .select([key, ...figures])
      .groupBy(groupingBy(key, scopeOf(db)))
      .execute();
    return counts.map((count) => [rowOf.get(count[key]), count]).filter(([row]) => row);
  };
};

const countInto = async (db, rows, { level, regionId, projectId, now }) => {
  const [people, countByRow] = [await selectPeople(db, level, regionId), await counterFor(db, level, rows)];
  for (const [row, { count, women }] of await countByRow(people)) {
    row.registered += count;
    row.women += women;
  }

  const isOfFew = regionId || scopeOf(db)?.places;
  /** Counts the people who have attended under this condition, and notes their last sessions. */
  const countAttending = async (condition) => {
    const attended = whereAll(selectRollsByCourse(db), [
      sql`presentCount > 0`,
      projectId && sql`projectId = ${projectId}`,
      condition,
      isOfFew && sql`${ENROLLED_STUDENT} in ${people.select('id')}`,
    ])
      .select(['studentId', sql`max(lastPresentOn)`.as('lastDay')])
      .groupBy('studentId');
    const attending = people.innerJoin(attended.as('attended'), 'studentId', 'students.id');
    const counts = await countByRow(attending, sql`max(lastDay)`.as('last'));
    for (const [row, { last }] of counts) if (last > (row.lastSession ?? '')) row.lastSession = last;
    return counts;
  };

  const { today, completionPercent } = await completionTerms(db, now);
  const trains = sql`kind in (${sql.join(TRAINING_KINDS)}) and endDate < ${today} and ${reachesCompletion(completionPercent)}`;
  for (const [row, { count, women }] of await countAttending(trains)) {
    row.trained += count;
    row.womenTrained += women;
  }

  // Any other enrollment matters only if it can move a last session.
  const [earliest = ''] = rows.flatMap((row) => (row.registered > 0 ? (row.lastSession ?? '') : [])).sort();
  await countAttending(sql`endDate > ${earliest} and not (${trains})`);
};

/** Every place or cooperative, even one with nobody, with how many of its people are registered and trained. */
export const buildCoverage = async (db, query, { now }) => {
  const { by, ...given } = validate(coverageSchema, query);
  const filters = await followMerges(db, filtersIn(given));
  await requireAll(db, ...filterRules(filters));
  const { regionId, projectId } = filters;
  const { level, groups } =
    by === 'cooperative'
      ? await cooperativesIn(db, regionId)
      : await placesUnder(db, regionId && (await findRow(db, 'regions', { id: regionId })));

  const zeros = Object.fromEntries(COVERAGE_COUNTS.map((count) => [count, 0]));
  const items = groups
    .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1))
    .map(({ id, name, nameAr, nameFr, nameEn, villageId }) => ({
      ...{ id, name, nameAr, nameFr, nameEn, villageId },
      ...zeros,
      lastSession: null,
    }));
  await countInto(db, items, { level, regionId, projectId, now });
  return { level, filters, items, total: items.length };
};
