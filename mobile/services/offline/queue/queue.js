import { matching } from '../../../../common/queries/conditions.js';

// A write is `pending` until the server answers, and then `held` for review or `sent`.
// A sent one is `landed` once a pull has brought its rows, and is kept in case the server is restored without it.
export const UNSENT = ['pending', 'held'];
export const ACCEPTED = ['sent', 'landed'];

const JSON_COLUMNS = ['input', 'names', 'clock', 'untouched', 'refusal'];

const converting = (convert) => (row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value && JSON_COLUMNS.includes(column) ? convert(value) : value,
    ]),
  );
const [fromRow, toRow] = [converting(JSON.parse), converting(JSON.stringify)];

const inOrder = ({ db, owner }, match) =>
  db
    .selectFrom('queue')
    .selectAll()
    .where(matching({ owner, ...match }))
    .orderBy('position')
    .orderBy('rowid');

export const listWrites = async (tx, match) => (await inOrder(tx, match).execute()).map(fromRow);

export const listWritesAfter = async (tx, { position }, match) =>
  (await inOrder(tx, match).where('position', '>', position).execute()).map(fromRow);

export const firstWrite = async (tx, match) => (await inOrder(tx, match).limit(1).execute()).map(fromRow)[0];

export const insertWrite = async ({ db, owner, newId }, fields) => {
  const write = { ...fields, owner, id: newId(), writeKey: newId() };
  await db.insertInto('queue').values(toRow(write)).execute();
  return write;
};

export const changeWrites = ({ db, owner }, match, change) =>
  db
    .updateTable('queue')
    .set(toRow(change))
    .where(matching({ owner, ...match }))
    .execute();

export const changeWrite = async (tx, write, change) => {
  await changeWrites(tx, { id: write.id }, change);
  return { ...write, ...change };
};

export const deleteWrites = ({ db, owner }, match) =>
  db
    .deleteFrom('queue')
    .where(matching({ owner, ...match }))
    .execute();

/** Leaves a write with only these of its parts. With none it is deleted, and null is given. */
export const narrowWrite = async (tx, write, parts, change) => {
  if (parts.length > 0) {
    const input = write.input.records ? { ...write.input, records: parts } : parts[0];
    return changeWrite(tx, write, { input, ...change });
  }
  await deleteWrites(tx, { id: write.id });
  return null;
};
