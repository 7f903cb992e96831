import { RECORDS } from '../records/index.js';
import { matching } from './conditions.js';

/** `{ name, gender }` by id, for those of a table's records that are there. */
export const namesOf = async (db, table, ids) => {
  const { nameField, fields } = RECORDS[table];
  if (!nameField) return {};
  const columns = ['id', `${nameField} as name`, ...(fields.gender ? ['gender'] : [])];
  const rows = await db
    .selectFrom(table)
    .select(columns)
    .where(matching({ id: ids }))
    .execute();
  return Object.fromEntries(rows.map(({ id, ...named }) => [id, named]));
};

/** A map from the id of each record that was merged away to the id of the one that was kept. */
export const readAliases = async (db) => {
  const pairs = [];
  for (const { table, field } of Object.values(RECORDS).flatMap(({ aliases }) => aliases ?? []))
    for (const row of await db.selectFrom(table).select(['id', field]).execute()) pairs.push([row.id, row[field]]);
  return new Map(pairs);
};
