import { RECORDS } from '../records/index.js';

export const COPIED_TABLES = RECORDS;

const keyColumns = (table) => COPIED_TABLES[table]?.key ?? ['id'];

export const keyOf = (table, row) => Object.fromEntries(keyColumns(table).map((column) => [column, row[column]]));

/** A row's key as one text, which is how tombstones and history name it. */
export const rowKeyOf = (table, row) =>
  keyColumns(table)
    .map((column) => row[column])
    .join('/');

export const keyFromText = (table, rowKey) => {
  const values = rowKey.split('/');
  return Object.fromEntries(COPIED_TABLES[table].key.map((column, index) => [column, values[index]]));
};
