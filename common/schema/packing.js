import { ANCESTRY, presenterOf } from '../records/columns.js';
import { POINTERS, RECORDS } from '../records/index.js';
import { UUID } from '../rules/fields.js';
import { ancestryUnder } from '../rules/reference.js';

// How the change feed halves a large batch of `{ table, columns, rows }` for a weak link. Compression can do nothing
// for random ids, so those that a device can work out are left out, and the rest are sent as bytes.

const SHORT_ID_LENGTH = 8;
const ID_BYTES = 16;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export const shortIdOf = (id) => id.slice(0, SHORT_ID_LENGTH);

export const asObjects = ({ columns, rows }) =>
  rows.map((row) => {
    const record = {};
    columns.forEach((column, index) => (record[column] = row[index]));
    return record;
  });

const idsToText = (ids) =>
  btoa(ids.join('').replace(/-?(\w\w)/g, (_match, pair) => String.fromCharCode(parseInt(pair, 16))));

const idsFromText = (text) => {
  const hex = Array.from(atob(text), (byte) => HEX[byte.charCodeAt(0)]).join('');
  return hex
    .match(new RegExp(`.{${2 * ID_BYTES}}`, 'g'))
    .map((id) => id.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));
};

/** Sends values column by column, where like ones lie together, and without the search keys. */
export const packBatch = ({ table, columns, rows }) => {
  const values = columns.map((column, index) => {
    if (RECORDS[table]?.searchKeys?.[column]) return null;
    const cells = rows.map((row) => row[index]);
    return column === 'id' && cells.every((id) => UUID.test(id)) ? idsToText(cells) : cells;
  });
  return { table, columns, values };
};

export const unpackBatch = ({ table, columns, values, rows }) => {
  if (rows) return { table, columns, rows };
  const cells = values.map((given) => (typeof given === 'string' ? idsFromText(given) : given));
  const batch = { table, columns, rows: cells.find(Boolean).map((_, at) => cells.map((column) => column?.[at])) };
  const { searchKeys } = RECORDS[table] ?? {};
  const records = searchKeys && asObjects(batch).map(presenterOf(RECORDS[table]));
  for (const column in searchKeys) {
    const index = columns.indexOf(column);
    records.forEach((record, at) => (batch.rows[at][index] = searchKeys[column](record)));
  }
  return batch;
};

/** Where a batch holds the place that each row is in, and then that place's ancestry. Null if it doesn't. */
const placeColumns = ({ table, columns }) => {
  const { field } = POINTERS.find((pointer) => pointer.table === table && pointer.pointsAt === 'regions') ?? {};
  const indexes = [field, ...ANCESTRY].map((column) => columns.indexOf(column));
  return indexes.includes(-1) ? null : indexes;
};

const placeValues = (place) => {
  const ancestry = ancestryUnder(place);
  return [place.id, ...ANCESTRY.map((column) => ancestry[column])];
};

const withValues = (row, indexes, values) => {
  const changed = [...row];
  indexes.forEach((index, at) => (changed[index] = values[at] ?? null));
  return changed;
};

export const hasPlaces = (batch) => placeColumns(batch) !== null;

/** Names a row's place by a short id alone. `knownPlace(id)` gives those that the device can find by one. */
export const shortenPlaces = (batch, knownPlace) => {
  const indexes = placeColumns(batch);
  const rows = batch.rows.map((row) => {
    const place = knownPlace(row[indexes[0]]);
    const follows = place && placeValues(place).every((value, at) => value === row[indexes[at]]);
    return follows ? withValues(row, indexes, [shortIdOf(place.id)]) : row;
  });
  return { ...batch, rows };
};

/** Undoes `shortenPlaces`. `findByShortIds(table, shortIds)` gives a Map that holds a row for each. */
export const restorePlaces = async (batch, findByShortIds) => {
  const indexes = placeColumns(batch);
  const named = new Set(indexes ? batch.rows.map((row) => row[indexes[0]]) : []);
  const shortIds = [...named].filter((id) => id?.length === SHORT_ID_LENGTH);
  if (shortIds.length === 0) return batch;
  const places = await findByShortIds('regions', shortIds);
  const rows = batch.rows.map((row) => {
    const place = places.get(row[indexes[0]]);
    return place ? withValues(row, indexes, placeValues(place)) : row;
  });
  return { ...batch, rows };
};
