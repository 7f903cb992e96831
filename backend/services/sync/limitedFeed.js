import { sql } from 'kysely';
import { RECORDS } from '../../../common/records/index.js';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { anyOf, inPlaces, LIMITED_TABLES, ownersOf, PLACED_TABLES } from '../../../common/scope/places.js';
import { inAnyPlace, scopeOf } from '../../../common/scope/within.js';

// What the change feed does differently for a user who is limited to places. Besides what they see, their device gets
// its students' enrollments elsewhere, and an outline of those courses.

const OUTLINE = [
  ...['id', 'title', 'nameKey', 'kind', 'startDate', 'endDate', 'archivedAt', 'sessionCount', 'stamp'],
  // To tell who is due a visit, and what to ask them.
  ...['plannedSessions', 'completionPercent', 'subjectIds'],
];
// A column may be required, so it is emptied and not left out.
const EMPTY = { string: '', number: 0 };
const emptied = (field, value) => (field?.rule?.type === 'array' ? '[]' : (EMPTY[typeof value] ?? null));

const isMoveHere = (scope) => anyOf([inPlaces(scope, 'moves'), sql`moves.registeredBy = ${scope.userId}`]);

const movedSince = (scope, entity, since) =>
  sql`select rowKey from moves where moves.stamp > ${since} and moves.entity = ${entity} and ${isMoveHere(scope)}`;

const isSeen = (table, column) =>
  sql`exists (select 1 from ${sql.table(table)} as known where known.id = ${sql.ref(column)})`;

// A first download starts from all its students. A catch-up starts from the few rows that changed.
const isOfSeenStudent = (since) =>
  since > 0 ? isSeen('students', 'enrollments.studentId') : sql`enrollments.studentId in (select id from students)`;

/** The rows of a table that this user's device holds. `departures` are the records that have left their sight. */
export const limitedRows = (db, table, since) => {
  const scope = scopeOf(db);
  const whole = () => db.selectFrom(inAnyPlace(table).as(table));
  const wasSeen = (owner, column) => [
    isSeen(owner, column),
    sql`${sql.ref(column)} in (${movedSince(scope, owner, since)})`,
  ];
  const taken = sql`from ${inAnyPlace('enrollments')} as enrollments where ${isOfSeenStudent(since)}`;
  const isHidden = (entity) =>
    sql`(entity = ${entity} and not ${isSeen(entity, 'moves.rowKey')}
      and exists (select 1 from ${inAnyPlace(entity)} as kept where kept.id = moves.rowKey))`;

  switch (table) {
    case 'tombstones':
      return db
        .selectFrom(table)
        .where(
          anyOf([
            sql`entity not in (${sql.join(LIMITED_TABLES)})`,
            ...wasSeen('courses', 'tombstones.courseId'),
            ...wasSeen('students', 'tombstones.studentId'),
          ]),
        );
    case 'departures': {
      const moves = db.selectFrom('moves').select(['stamp', 'entity', 'rowKey', sql.lit(1).as('departed')]);
      return db.selectFrom(
        moves
          .where(isMoveHere(scope))
          .where(anyOf(PLACED_TABLES.map(isHidden)))
          .as(table),
      );
    }
    case 'courses': {
      const isTaken =
        since > 0 ? sql`exists (select 1 ${taken} and courseId = courses.id)` : sql`id in (select courseId ${taken})`;
      return whole().where(anyOf([inPlaces(scope, table), isTaken]));
    }
    case 'enrollments':
      return whole().where(isOfSeenStudent(since));
    default:
      return db.selectFrom(table);
  }
};

const hasArrived = (scope, table, since) => {
  const arrivals = {
    courses: movedSince(scope, 'courses', since),
    // Most of those who are enrolled already lived here.
    students: sql`${movedSince(scope, 'students', since)} and not exists (select 1 from ${inAnyPlace('students')} as resident
      where resident.id = moves.rowKey and resident.stamp <= ${since} and ${inPlaces(scope, 'resident')})`,
  };
  const among = (column, owner) => sql`${sql.ref(column)} in (${arrivals[owner]})`;
  const takenWhere = (condition) => sql`select courseId from ${inAnyPlace('enrollments')} as taken where ${condition}`;
  if (table === 'courses') {
    const newlyTaken = sql`${takenWhere(sql`taken.stamp > ${since}`)} union ${takenWhere(among('taken.studentId', 'students'))}`;
    return anyOf([among('id', table), sql`(not ${inPlaces(scope, table)} and id in (${newlyTaken}))`]);
  }
  if (table === 'students') return among('id', table);
  if (table === 'enrollments') return anyOf([among('courseId', 'courses'), among('studentId', 'students')]);
  const owners = table in RECORDS ? ownersOf(table) : [];
  return owners.length > 0 ? anyOf(owners.map(({ field, pointsAt }) => among(field, pointsAt))) : null;
};

/** Gives, for a table, the condition on rows that have not changed `since` but may have come into sight, or null. */
export const findArrivals = async (db, since) => {
  const scope = scopeOf(db);
  const move = await db
    .selectFrom('moves')
    .select('stamp')
    .where('stamp', '>', since)
    .where(isMoveHere(scope))
    .limit(1)
    .executeTakeFirst();
  // An enrollment elsewhere moves nothing here, but needs its course's outline.
  return (table) => (move || table === 'courses' ? hasArrived(scope, table, since) : null);
};

/** Empties, in the rows of a course elsewhere, what this user may not see of it. */
export const cutToOutline = async (db, table, rows) => {
  const courseColumn = { courses: 'id', enrollments: 'courseId' }[table];
  if (!courseColumn) return;
  const seen = new Set((await db.selectFrom('courses').select('id').execute()).map(({ id }) => id));
  for (const row of rows.filter((other) => !seen.has(other[courseColumn]))) {
    if (table === 'enrollments') for (const field of SCORE_FIELDS) row[field] = null;
    else
      for (const column in row)
        if (!OUTLINE.includes(column)) row[column] = emptied(RECORDS[table].fields[column], row[column]);
  }
};
