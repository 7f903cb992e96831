import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { array, boolean, mixed, number, object, string } from 'yup';
import { matching, whereAll } from '../../../common/queries/conditions.js';
import { countOf } from '../../../common/queries/rows.js';
import { can } from '../../../common/rules/permissions.js';
import { conflictOnField, invalidField, Refusal } from '../../../common/rules/refusal.js';
import { COPIED_TABLES } from '../../../common/schema/tables.js';
import { anyOf } from '../../../common/scope/places.js';
import { readSensitiveIds } from '../../../common/scope/sensitive.js';
import { scopeOf } from '../../../common/scope/within.js';
import { perStatement } from '../../../common/writes/writer.js';
import { readSnapshot } from '../../config/database.js';
import { isLarge, readBriefly } from '../readers/pool.js';
import { cutToOutline, findArrivals, limitedRows } from './limitedFeed.js';
import { readServerState } from './serverState.js';
import { packPage } from './packPage.js';

// A pull is made of passes. A pass sends each table's rows stamped after `since` and up to `upTo`, deletions first.
// A row written meanwhile is left to the next pass, and the pull ends when a pass ends with nothing newer.

const REMOVALS = { key: ['entity', 'rowKey'], sentAs: 'tombstones' };
const TABLES = Object.entries({ tombstones: REMOVALS, departures: REMOVALS, ...COPIED_TABLES });

const cursorSchema = object({
  epoch: string().required(),
  sight: string(),
  since: number().integer().min(0).required(),
  upTo: number().integer(),
  missedSince: number().integer().min(0),
  hasCopy: boolean(),
  table: string().oneOf(TABLES.map(([table]) => table)),
  after: array(mixed((value) => ['string', 'number'].includes(typeof value)).required()),
}).json();

const encodeCursor = (cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url');

const decodeCursor = (text) => {
  try {
    return cursorSchema.validateSync(Buffer.from(text, 'base64url').toString());
  } catch {
    throw invalidField('cursor', 'invalid');
  }
};

const tablesFor = (db) => TABLES.filter(([table]) => table !== 'departures' || scopeOf(db));

const rowsOfPass = (db, table, { since, upTo, hasCopy }) => {
  const rows = (scopeOf(db) ? limitedRows(db, table, since) : db.selectFrom(table)).where('stamp', '<=', upTo);
  // An empty copy has nothing to delete.
  if (!COPIED_TABLES[table])
    return rows.where('entity', 'in', since > 0 || hasCopy ? Object.keys(COPIED_TABLES) : ['']);
  return rows;
};

// Each engine seeks on its index only when this is spelled its own way.
const isAfter = (engine, [column, ...columns], [value, ...values]) => {
  if (columns.length === 0) return sql`${column} > ${value}`;
  if (engine === 'sqlite') return sql`(${sql.join([column, ...columns])}) > (${sql.join([value, ...values])})`;
  return sql`(${column} > ${value} or (${column} = ${value} and ${isAfter(engine, columns, values)}))`;
};

/** Reads a table in the order of its stamps: first the rows that have come into sight, then those that changed. */
const readByStamp = async ({ read, room, since, after, isUnsent, arrival }) => {
  const arrived = arrival ? await read(room, arrival, sql`stamp <= ${since}`, isUnsent) : [];
  return arrived.concat(await read(room - arrived.length, after?.[0] > since ? isUnsent : sql`stamp > ${since}`));
};

// An index of the marks' stamps would take a fifth of their room. Any change to a mark stamps its course too.
const coursesWithNewMarks = (db, since, app) =>
  whereAll(db.selectFrom('courses').select('id'), [
    sql`stamp > ${since} and archivedAt is null and sessionCount > 0`,
    // An outdated app may not know that it must ask the server for a dormant course's marks.
    !app.isOutdated && sql`dormant = 0`,
  ]);

const readByCourse = async (courses, { read, room, since, after, isUnsent, arrival }) => {
  const ids = (await courses.execute()).map(({ id }) => id).filter((id) => !after || id >= after[0]);
  const isNew = anyOf([sql`stamp > ${since}`, arrival].filter(Boolean));
  let rows = [];
  for (const courseId of perStatement(ids.sort()))
    if (rows.length < room) rows = rows.concat(await read(room - rows.length, matching({ courseId }), isNew, isUnsent));
  return rows;
};

/** Adds rows of the current pass to `batches` until there is no `room`. Gives the cursor reached. */
const continuePass = async (db, { engine, app }, cursor, batches, room) => {
  const { epoch, since, upTo } = cursor;
  const [tables, scope] = [tablesFor(db), scopeOf(db)];
  const arrivalIn = scope && since > 0 && (await findArrivals(db, since));
  for (const [table, { key, serverOnly = [], sentAs = table }] of tables.slice(
    tables.findIndex(([name]) => name === cursor.table),
  )) {
    const isByCourse = table === 'attendance';
    const order = isByCourse ? key : ['stamp', ...key];
    const refs = order.map((column) => sql.ref(column));
    const after = table === cursor.table && cursor.after?.length === order.length ? cursor.after : null;
    const read = (most, ...conditions) =>
      whereAll(rowsOfPass(db, table, cursor), conditions)
        .selectAll()
        .orderBy(sql.join(refs))
        .limit(most)
        .execute();
    const isUnsent = after && isAfter(engine, refs, after);
    const step = { read, room, since, after, isUnsent, arrival: arrivalIn && arrivalIn(table) };
    const rows = await (isByCourse ? readByCourse(coursesWithNewMarks(db, since, app), step) : readByStamp(step));
    if (rows.length === 0) continue;
    if (scope) await cutToOutline(db, table, rows);
    const columns = Object.keys(rows[0]).filter((column) => !serverOnly.includes(column));
    batches.push({ table: sentAs, upTo, columns, rows: rows.map((row) => columns.map((column) => row[column])) });
    room -= rows.length;
    if (room === 0) return { ...cursor, table, after: order.map((column) => rows.at(-1)[column]) };
  }
  return { epoch, since: upTo };
};

const countToCome = async (db, pass, app) => {
  let total = 0;
  for (const [table] of tablesFor(db)) {
    const isSent = table === 'attendance' && sql`courseId in ${coursesWithNewMarks(db, pass.since, app)}`;
    total += await countOf(whereAll(rowsOfPass(db, table, pass), [sql`stamp > ${pass.since}`, isSent]));
  }
  return total;
};

// An outdated app drops the columns and tables that it doesn't know. Once updated, it is sent those rows again.
const rewind = ({ epoch, missedSince }) => ({ epoch, since: missedSince, hasCopy: true });

/** Stands for all that decides what a user's copy holds. When it changes, the copy must be downloaded again. */
const sightOf = async (db, { role }) =>
  createHash('sha256')
    .update(JSON.stringify([role, scopeOf(db)?.places, ...(can(role, 'sensitive') ? [] : await readSensitiveIds(db))]))
    .digest('base64url')
    .slice(0, 10);

/**
 * One page of what changed after `cursor`. The first of several also tells the `total` of rows to come.
 * `app` says whether the caller `isOutdated`, or `isSameRelease` and can unpack what this server packs.
 */
const pageOfChanges = async (db, { cursor: text, limit, app, user }, engine) => {
  const { serverId, epoch, stamp } = await readServerState(db);
  const given = text ? decodeCursor(text) : { epoch, since: 0 };
  // A cursor from the future means that the database was put back by hand, without a new epoch.
  if (given.epoch !== epoch || Math.max(given.since, given.upTo ?? 0) > stamp) throw new Refusal(409, 'other_epoch');
  const sight = await sightOf(db, user);
  // Release 0.2.1 gave everyone the whole register, and its cursors don't say so.
  if (given.sight ? given.sight !== sight : text && scopeOf(db)) throw conflictOnField('cursor', 'access_changed');

  const start = !app.isOutdated && 'missedSince' in given ? rewind(given) : given;
  const batches = [];
  const room = () => limit - batches.reduce((sent, batch) => sent + batch.rows.length, 0);
  let cursor = start;
  while (cursor.since < stamp && room() > 0) {
    const pass = { upTo: stamp, table: 'tombstones', ...cursor };
    cursor = await continuePass(db, { engine, app }, pass, batches, room());
  }
  const more = cursor.since < stamp;
  const missedSince = app.isOutdated ? (given.missedSince ?? given.since) : undefined;
  return {
    cursor: encodeCursor({ ...cursor, missedSince, sight }),
    more,
    serverId,
    epoch,
    stamp: cursor.since,
    places: text ? undefined : scopeOf(db)?.places,
    total: !text || (more && !start.upTo) ? await countToCome(db, { ...start, upTo: stamp }, app) : undefined,
    batches: app.isSameRelease ? await packPage(db, batches) : batches,
    isAppOutdated: app.isOutdated,
    user: { name: user.name, role: user.role, regionIds: user.regionIds },
  };
};

// As text, which passes between threads in one piece.
export const changesAsJson = async (db, asked, { engine }) => {
  const page = await pageOfChanges(db, asked, engine);
  return { json: JSON.stringify(page), more: page.more };
};

export const readChanges = async (site, asked) =>
  (await isLarge(site))
    ? readBriefly(site, changesAsJson, asked)
    : readSnapshot(site, (db) => changesAsJson(db, asked, site));
