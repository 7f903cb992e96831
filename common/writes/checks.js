import { sql } from 'kysely';
import { OUTCOME_DATES } from '../queries/outcomes.js';
import { countUses } from '../queries/pointers.js';
import { countRows, findRow } from '../queries/rows.js';
import { POINTERS } from '../records/index.js';
import { FILTER_TABLES } from '../rules/periodReport.js';
import { found, invalidField, Refusal } from '../rules/refusal.js';
import { everywhere } from '../scope/within.js';

// A rule is `{ holds, refusal }`: a condition in SQL, and what to throw when it is false.

/** The field points at records that are there. `ids` is one id, a list, or null. */
export const pointsAt = (table, field, ids) => {
  const wanted = [ids ?? []].flat();
  return (
    wanted.length > 0 && {
      holds: sql`(select count(*) from ${sql.table(table)} where id in (${sql.join(wanted)})) = ${wanted.length}`,
      refusal: () => invalidField(field, `missing_${table}`),
    }
  );
};

/** One rule for each field of a row of `table` that points at other records. */
export const pointerRules = (table, values) =>
  POINTERS.filter((pointer) => pointer.table === table).map((pointer) =>
    pointsAt(pointer.pointsAt, pointer.field, values[pointer.field]),
  );

/** One rule for each of a report's filters that names an item of a list. */
export const filterRules = (filters, fieldPrefix = '') =>
  Object.entries(FILTER_TABLES).map(([filter, table]) => pointsAt(table, fieldPrefix + filter, filters[filter]));

const firstBroken = (rules) => {
  const cases = rules.map(({ holds }, index) => sql`when not (${holds}) then ${sql.lit(index)}`);
  return sql`case ${sql.join(cases, sql` `)} end as broken`;
};

/** Throws the refusal of the first rule that is broken. It takes one query, since other writes wait meanwhile. */
export const requireAll = async (db, ...given) => {
  const rules = given.filter(Boolean);
  if (rules.length === 0) return;
  const [{ broken }] = (await sql`select ${firstBroken(rules)}`.execute(db)).rows;
  if (broken !== null) throw rules[broken].refusal();
};

export const requireExisting = (db, table, field, ids) => requireAll(db, pointsAt(table, field, ids));

/** Gives the village's row. The same query checks the `others`, which are rules. */
export const requireVillage = async (db, villageId, ...others) => {
  const isVillage = { holds: sql`level = 'village'`, refusal: () => invalidField('villageId', 'not_a_village') };
  const rules = [isVillage, ...others.filter(Boolean)];
  const [row] = (await sql`select regions.*, ${firstBroken(rules)} from regions where id = ${villageId}`.execute(db))
    .rows;
  if (!row) throw invalidField('villageId', 'missing_regions');
  const { broken, ...village } = row;
  if (broken !== null) throw rules[broken].refusal();
  return village;
};

/** Refusals whose cause is a record of that table. A device's user settles all that one record causes together. */
export const SHARED_CAUSES = { course_archived: 'courses' };

/** Gives the course's row, unless it is archived and so read-only. */
export const requireOpenCourse = async (db, id) => {
  const course = found(await findRow(db, 'courses', { id }));
  if (course.archivedAt) throw new Refusal(409, 'course_archived');
  return course;
};

/** Like `requireOpenCourse`, for enrolling or marking. A course that came in as a summary takes neither. */
export const requireRollCourse = async (db, id) => {
  const course = await requireOpenCourse(db, id);
  if (course.importedSessions) throw new Refusal(409, 'course_imported');
  return course;
};

/** A certificate that someone holds must be revoked before the enrollment behind it can go. */
export const requireNoValidCertificate = async (db, match) => {
  if (await countRows(db, 'certificates', { ...match, revokedAt: null }))
    throw new Refusal(409, 'certificate_not_revoked');
};

/** Visits and handovers are the student's records, so they never go along with an enrollment or a course. */
export const requireNoOutcomes = async (db, match) => {
  for (const table of Object.keys(OUTCOME_DATES))
    if (await countRows(db, table, match)) throw new Refusal(409, 'has_outcomes');
};

/** The check of a deletion that takes nothing else with it. */
export const requireUnused = async (db, table, id) => {
  found(await findRow(db, table, { id }));
  const count = await countUses(everywhere(db), table, id);
  if (count > 0) throw new Refusal(409, 'in_use', { values: { count } });
  return { id };
};
