import { sql } from 'kysely';
import { defineTable, INSTANT, LINE, required, TEXT, WORD } from '../../../../common/schema/defineTable.js';
import { restoreRows } from '../queue/overlay.js';

// Up to 0.2.1 an edit held every field, and named the edit that it followed by a made-up `updatedAt`, which the table
// `versions` turned into the server's. Now it holds what changed, and what was `seen`.

const parse = (text) => (text ? JSON.parse(text) : undefined);

const rowsOf = ({ input }) => input.records ?? [input];

const subjectOf = (row) => row.studentId ?? row.teacherId ?? row.id;

const upgradeRow = (row, { kind, untouched = [] }, { writeOf, editOf }) => {
  const earlier = writeOf.get(row.updatedAt);
  const shown = earlier && rowsOf(earlier).find((other) => subjectOf(other) === subjectOf(row));
  let { updatedAt } = row;
  for (let edit; (edit = editOf.get(`${updatedAt} ${subjectOf(row)}`));) updatedAt = edit.server ?? edit.base;
  if (kind === 'saveAttendance')
    return { ...row, updatedAt, seen: shown?.marked ? { status: shown.status } : undefined };

  const seen = { ...shown, ...Object.fromEntries(untouched.map((field) => [field, row[field]])) };
  const changed = Object.entries(row).filter(([field]) => !untouched.includes(field));
  return {
    ...Object.fromEntries(changed),
    updatedAt: updatedAt ?? row.updatedAt,
    seen: Object.keys(seen).length > 0 ? seen : undefined,
  };
};

/** What the device knew of a student when it deleted them: the server's rows, and its own enrollments. */
const attachedTo = async (db, id, writes) => {
  const select = (table, column) => db.selectFrom(table).select(column).where('studentId', '=', id).execute();
  const own = writes.filter(({ input }) => input.studentIds?.includes(id)).map(({ input }) => input);
  return {
    enrollments: [...(await select('enrollments', 'courseId')), ...own].map(({ courseId }) => `${courseId}/${id}`),
    documents: (await select('documents', 'id')).map((document) => document.id),
  };
};

const upgradeWrites = async (db, owner) => {
  const stored = await db
    .selectFrom('queue')
    .selectAll()
    .where('owner', '=', owner)
    .orderBy('position')
    .orderBy('rowid')
    .execute();
  const edits = await db.selectFrom('versions').selectAll().where('owner', '=', owner).execute();
  const writes = stored.map((row) => ({ ...row, input: parse(row.input), untouched: parse(row.untouched) }));
  const known = {
    writeOf: new Map(writes.filter(({ state }) => state !== 'held').map((write) => [write.version, write])),
    editOf: new Map(edits.map((edit) => [`${edit.local} ${edit.subject}`, edit])),
  };

  const upgraded = [];
  for (const write of writes) {
    const { kind, state, savedAt, stamp } = write;
    const rows = rowsOf(write).map((row) => (row.updatedAt ? upgradeRow(row, write, known) : row));
    const input = write.input.records ? { ...write.input, records: rows } : { ...rows[0] };
    const isUnsent = ['pending', 'held'].includes(state);
    if (kind === 'deleteStudent' && isUnsent) input.attached = await attachedTo(db, input.id, writes);
    const id = upgraded.length + 1;
    upgraded.push({
      ...{ id, serial: id, key: write.writeKey, kind, state, input, savedAt, stamp },
      ...{ names: parse(write.names), clock: parse(write.clock), refusal: parse(write.refusal) },
      sentAt: isUnsent ? null : write.sentAt,
      isDoubted: Boolean(write.doubted),
    });
  }
  return upgraded.map((write) => ({ owner, write }));
};

export const upgradeQueue = async (db) => {
  await restoreRows(db);
  const rows = [];
  for (const { owner } of await db.selectFrom('queue').select('owner').distinct().execute())
    rows.push(await upgradeWrites(db, owner));

  for (const table of ['queue', 'versions', 'coveredRows']) await db.schema.dropTable(table).execute();
  await defineTable(db, 'sqlite', 'queue', {
    columns: { owner: required(LINE), id: required('integer'), sentAt: INSTANT, write: required(TEXT) },
    key: ['owner', 'id'],
  });
  await defineTable(db, 'sqlite', 'coveredRows', {
    columns: { id: 'integer', entity: required(WORD), rowKey: required(LINE), serverRow: TEXT },
    unique: [['entity', 'rowKey']],
  });
  await sql`insert into queue select value ->> 'owner', value ->> '$.write.id', value ->> '$.write.sentAt', value ->> 'write'
    from json_each(${JSON.stringify(rows.flat())})`.execute(db);
};
