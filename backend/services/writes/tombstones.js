import { countRows } from '../../../common/queries/rows.js';
import { newRecordSchema, validate } from '../../../common/rules/fields.js';
import { conflictOnField } from '../../../common/rules/refusal.js';
import { rowKeyOf } from '../../../common/schema/tables.js';
import { insertRows } from '../../../common/writes/writer.js';

export const recordTombstones = ({ db, stamp, changes }) => {
  const removed = changes
    .filter(({ after }) => !after)
    .map(({ table, before }) => ({ stamp, entity: table, rowKey: rowKeyOf(table, before) }));
  return insertRows(db, 'tombstones', [
    ...new Map(removed.map((row) => [`${row.entity} ${row.rowKey}`, row])).values(),
  ]);
};

/** The id for a new record: the caller's own if it has never been used, so that nothing deleted comes back. */
export const claimId = async ({ db, newId }, table, input) => {
  const { id } = validate(newRecordSchema, input);
  if (!id) return newId();
  if ((await countRows(db, table, { id })) || (await countRows(db, 'tombstones', { entity: table, rowKey: id }))) {
    throw conflictOnField('id', 'id_taken');
  }
  return id;
};
