import { sql } from 'kysely';
import { POINTERS, RECORDS } from '../records/index.js';

/** The regions with these ids, or those that they have been merged into. */
export const readRegions = (db, ids) =>
  db
    .selectFrom('regions')
    .selectAll()
    .where(sql`id in (${sql.join(ids)}) or id in (select intoId from listMerges where id in (${sql.join(ids)}))`)
    .orderBy('id')
    .execute();

/**
 * A scope says how much of the register someone sees, and is null when they see all of it.
 * - `places`: region ids by the column of their level, such as `{ stateId: [...] }`, or null for everywhere
 * - `userId`: they also see the students whom this user registered by the form
 * - `figuresOnly`: they see nothing that tells who a student is
 * - `engine`: the database's, and `isCopy`: it is a device's, which holds no student out of sight
 */
export const readScope = async (db, { id: userId, regionIds = [], figuresOnly = false }, database) => {
  if (regionIds.length === 0) return figuresOnly ? { places: null, figuresOnly, ...database } : null;
  const places = {};
  for (const { id, level } of await readRegions(db, regionIds)) (places[`${level}Id`] ??= []).push(id);
  return { places, userId, figuresOnly, ...database };
};

/** Whether a region, or a row that has a village and its ancestry, lies in the scope's places. */
export const liesWithin = (scope, row) => {
  const at = row.level ? { ...row, [`${row.level}Id`]: row.id } : row;
  return !scope?.places || Object.entries(scope.places).some(([column, ids]) => ids.includes(at[column]));
};

export const anyOf = (conditions) => sql`(${sql.join(conditions.length > 0 ? conditions : [sql`1 = 0`], sql` or `)})`;

/** `liesWithin` as a condition on the rows of `table`. */
export const inPlaces = ({ places }, table) =>
  anyOf(Object.entries(places).map(([column, ids]) => sql`${sql.id(table, column)} in (${sql.join(ids)})`));

/** The tables whose rows are seen by where they lie. */
export const PLACED_TABLES = Object.keys(RECORDS).filter((table) => RECORDS[table].seen === 'byPlace');

/** The pointers of `table` whose students and courses must all be seen for a row to be. */
export const ownersOf = (table) =>
  POINTERS.filter(
    (pointer) =>
      pointer.table === table &&
      PLACED_TABLES.includes(pointer.pointsAt) &&
      (RECORDS[table].seenWith ?? pointer.field) === pointer.field,
  );

/** The tables of which a limited user sees only some rows. */
export const LIMITED_TABLES = Object.keys(RECORDS).filter((table) => RECORDS[table].seen !== 'byAll');
