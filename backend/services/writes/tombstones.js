import { sql } from 'kysely';
import { RECORDS } from '../../../common/records/index.js';
import { newRecordSchema, validate } from '../../../common/rules/fields.js';
import { conflictOnField } from '../../../common/rules/refusal.js';
import { rowKeyOf } from '../../../common/schema/tables.js';
import { ownersOf } from '../../../common/scope/places.js';
import { requireAll } from '../../../common/writes/checks.js';
import { insertRows } from '../../../common/writes/writer.js';

const OWNER_COLUMNS = { students: 'studentId', courses: 'courseId' };

/** A limited user is told of a deletion only if they see its student or its course. */
const whoseIs = (table, row) => {
  if (table in OWNER_COLUMNS) return { [OWNER_COLUMNS[table]]: row.id };
  if (table === 'enrollments') return { studentId: row.studentId, courseId: row.courseId };
  return Object.fromEntries(ownersOf(table).map(({ field, pointsAt }) => [OWNER_COLUMNS[pointsAt], row[field]]));
};

export const recordTombstones = ({ db, stamp, changes }) => {
  const removed = changes
    .filter(({ after }) => !after)
    .map(({ table, before }) => ({ stamp, entity: table, rowKey: rowKeyOf(table, before), ...whoseIs(table, before) }));
  return insertRows(db, 'tombstones', [
    ...new Map(removed.map((row) => [`${row.entity} ${row.rowKey}`, row])).values(),
  ]);
};

/** The id for a new record: the caller's own if it has never been used, so that nothing deleted comes back. */
export const claimId = async ({ db, newId }, table, input) => {
  const { id } = validate(newRecordSchema, input);
  if (!id) return newId();
  const holders = [table, RECORDS[table]?.aliases?.table].filter(Boolean);
  const absences = holders.map((holder) => sql`not exists (select 1 from ${sql.table(holder)} where id = ${id})`);
  await requireAll(db, {
    holds: sql`${sql.join(absences, sql` and `)}
      and not exists (select 1 from tombstones where entity = ${table} and rowKey = ${id})`,
    refusal: () => conflictOnField('id', 'id_taken'),
  });
  return id;
};
