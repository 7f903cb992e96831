import { sql } from 'kysely';
import { inRegion, reachesCompletion, whereAll } from '../../../common/queries/conditions.js';
import { selectRollsByCourse } from '../../../common/queries/plannerHints.js';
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
import { readColumns } from '../storage/batches.js';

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

const readPeople = async (db, level, regionId, engine) => {
  const isByHome = level !== 'cooperative';
  const people = whereAll(forFigures(db).selectFrom('students'), [
    isByHome && regionId && (await inRegion(db, 'students', regionId)),
    // An outsider who trains here is not of the user's places, though their state may have a row.
    isByHome && scopeOf(db)?.places && inPlaces(scopeOf(db), 'students'),
  ]);
  return readColumns(
    people,
    { ids: sql`id`, groupIds: sql.ref(`${level}Id`), areWomen: sql`gender = 'female'` },
    engine,
  );
};

/** Counts people into their `rows`. Gives those who have a row, by id. */
const countPeople = (rows, { ids, groupIds, areWomen }) => {
  const people = new Map();
  ids.forEach((id, index) => {
    const [row, isWoman] = [rows.get(groupIds[index]), areWomen[index]];
    if (!row) return;
    row.registered += 1;
    row.women += isWoman;
    people.set(id, { row, isWoman, isTrained: false });
  });
  return people;
};

// Joined here, in half the time that SQLite takes to fetch each enrollment's student.
const countPresence = async (db, rows, people, projectId, { now, engine }) => {
  /** Notes the last sessions of the enrollments that meet the conditions, and gives their people. */
  const noteSessions = async (...conditions) => {
    const attended = [sql`presentCount > 0`, projectId && sql`projectId = ${projectId}`, ...conditions];
    const columns = { ids: sql`studentId`, lastDays: sql`lastPresentOn` };
    const { ids, lastDays } = await readColumns(whereAll(selectRollsByCourse(db), attended), columns, engine);
    const attendees = ids.map((id) => people.get(id));
    attendees.forEach((person, index) => {
      if (person && lastDays[index] > (person.row.lastSession ?? '')) person.row.lastSession = lastDays[index];
    });
    return attendees.filter(Boolean);
  };

  const { today, completionPercent } = await completionTerms(db, now);
  const trains = sql`kind in (${sql.join(TRAINING_KINDS)}) and endDate < ${today} and ${reachesCompletion(completionPercent)}`;
  for (const person of await noteSessions(trains)) {
    if (person.isTrained) continue;
    person.isTrained = true;
    person.row.trained += 1;
    person.row.womenTrained += person.isWoman;
  }

  // Any other enrollment matters only if it can move a last session.
  const [earliest = ''] = rows.flatMap((row) => (row.registered > 0 ? (row.lastSession ?? '') : [])).sort();
  await noteSessions(sql`endDate > ${earliest} and not (${trains})`);
};

/** Every place or cooperative, even one with nobody, with how many of its people are registered and trained. */
export const buildCoverage = async (db, query, context) => {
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
  const people = countPeople(byKey(items, 'id'), await readPeople(db, level, regionId, context.engine));
  await countPresence(db, items, people, projectId, context);
  return { level, filters, items, total: items.length };
};
