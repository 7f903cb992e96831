import { sql } from 'kysely';
import { RECORDS } from '../../../common/records/index.js';
import { rowKeyOf } from '../../../common/schema/tables.js';
import { insertRows, perStatement } from '../../../common/writes/writer.js';
import { areOfOneRollCall, shorten } from './shortEntries.js';

const IN_THE_ENTRY_ITSELF = ['id', 'stamp', 'studentId', 'courseId'];
// Of the tables that have no description, such as users: what is derived or secret.
const NOT_RECORDED = new Set([
  ...IN_THE_ENTRY_ITSELF,
  'createdAt',
  'updatedAt',
  'nameKey',
  'authId',
  'passwordHash',
  'keyHash',
]);

/** The fields that differ, each with its parts: a birth date can't be read without knowing if only its year counts. */
const changedColumns = (table, before, after) => {
  const fields = RECORDS[table]?.fields;
  const wholeOf = (column) => fields?.[column].partOf ?? column;
  const isInKey = (column) => table === 'attendance' && column === 'sessionDate';
  const columns = Object.keys(fields ?? after ?? before).filter(
    (column) => !NOT_RECORDED.has(column) && !isInKey(column),
  );
  const changed = columns.filter((column) => (before?.[column] ?? null) !== (after?.[column] ?? null)).map(wholeOf);
  return columns.filter((column) => changed.includes(wholeOf(column)));
};

const isRecorded = ({ table, before, after }) => !before || !after || changedColumns(table, before, after).length > 0;

const textOf = (row, columns) => {
  if (!row || !columns) return JSON.stringify(row);
  const values = {};
  for (const column of columns) values[column] = row[column];
  return JSON.stringify(values);
};

const describeChange = ({ table, before, after }) => {
  const row = after ?? before;
  return {
    action: before ? (after ? 'update' : 'delete') : 'create',
    entity: table,
    studentId: table === 'students' ? row.id : row.studentId,
    courseId: table === 'courses' ? row.id : row.courseId,
    rowKey: rowKeyOf(table, row),
    before,
    after,
  };
};

/** Like entries of one write, such as a session's marks, form a batch: a list shows its first row, with its size. */
const batchSizesOf = (entries) => {
  const batches = new Map();
  for (const entry of entries) {
    const likeness = `${entry.action} ${entry.entity} ${entry.courseId}`;
    const batch = batches.get(likeness) ?? batches.set(likeness, { first: entry, size: 0 }).get(likeness);
    batch.size += 1;
  }
  return new Map([...batches.values()].map(({ first, size }) => [first, size]));
};

export const studentsErasedBy = ({ changes }) =>
  changes.filter(({ table, after }) => table === 'students' && !after).map(({ before }) => before.id);

const entriesOf = (write) => {
  const entries = [...write.changes.filter(isRecorded).map(describeChange), ...write.events];
  const [batchSizes, erasedIds] = [batchSizesOf(entries), new Set(studentsErasedBy(write))];
  return entries.map((entry) => ({
    write,
    entry,
    batchSize: batchSizes.get(entry),
    isErased: erasedIds.has(entry.studentId),
  }));
};

const asRow = ({ write: { now, savedAt, user, stamp }, entry, batchSize = 0, isErased }) => {
  const { action, entity, rowKey, studentId, courseId } = entry;
  const { before, after, values = after } = isErased ? {} : entry;
  const columns = (after || before) && changedColumns(entity, before, after);
  return {
    at: now,
    // A device's clock may run ahead, but nothing is made after it arrives.
    savedAt: savedAt < now ? savedAt : null,
    userId: user?.id,
    userName: user?.name,
    action,
    entity,
    rowKey,
    studentId,
    courseId,
    oldValues: textOf(before, columns),
    newValues: textOf(values, columns),
    batchSize,
    stamp,
  };
};

const insertEntries = async (db, rows) => {
  const unsaved = [];
  let likeId = null;
  for (const [index, row] of rows.entries()) {
    if (index === 0 || !areOfOneRollCall(row, rows[index - 1])) likeId = null;
    else if (!likeId) {
      await insertRows(db, 'history', unsaved.splice(0));
      likeId = (await sql`select max(id) as id from history`.execute(db)).rows[0].id;
    }
    unsaved.push(likeId ? shorten(row, likeId) : row);
  }
  await insertRows(db, 'history', unsaved);
};

/** Saves the history of writes that share a transaction. */
export const recordHistory = async (...writes) => {
  // Rows are worded a statement at a time, which lets an import give way to other requests.
  for (const entries of perStatement(writes.flatMap(entriesOf))) await insertEntries(writes[0].db, entries.map(asRow));
};

/** Keeps who did what and when to deleted students, but none of the values. */
export const eraseFromHistory = (db, studentIds) =>
  db.updateTable('history').set({ oldValues: null, newValues: null }).where('studentId', 'in', studentIds).execute();
