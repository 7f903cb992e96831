import { matching } from '../../../common/queries/conditions.js';
import { byKey, findRow, pageOf } from '../../../common/queries/rows.js';
import { RECORDS } from '../../../common/records/index.js';
import { found } from '../../../common/rules/refusal.js';
import { cleanLine } from '../../../common/rules/text.js';
import { scopeOf } from '../../../common/scope/within.js';
import { groupBy } from '../figures/breakdowns.js';
import { rowsAmong } from '../storage/batches.js';

const SHOWN_COLUMNS = [
  ...['id', 'kind', 'fileName', 'userName', 'importedAt', 'undoneAt', 'courseId'],
  ...['created', 'existing', 'updated', 'failed', 'enrolled', 'keptCount'],
  (eb) => eb.selectFrom('courses').select('title').whereRef('courses.id', '=', 'imports.courseId').as('courseTitle'),
];

/** The table of an import's `recordIds`. */
const tableOf = (kind) => (kind === 'regions' ? 'regions' : 'students');

/**
 * What the import of this row did: the ids that it `added` by table, the `updatedIds` of students, the `courseIds` that
 * it enrolled people in, the `addedSeats` by course, and the `stamps` of its parts.
 */
export const doneBy = ({ kind, importedAt, stamp, courseId, recordIds, otherIds }) => {
  const { itemIds, ...others } = JSON.parse(otherIds) ?? {};
  const added = { ...itemIds, [tableOf(kind)]: JSON.parse(recordIds) };
  return { kind, importedAt, added, updatedIds: [], courseIds: [courseId], addedSeats: {}, stamps: [stamp], ...others };
};

/** The columns from which `doneBy` reads that. */
export const columnsFor = ({ kind, added, updatedIds, courseIds, addedSeats, stamps }) => {
  const { [tableOf(kind)]: recordIds = [], ...itemIds } = added;
  const others = { itemIds, updatedIds, courseIds, addedSeats, stamps };
  return { recordIds: JSON.stringify(recordIds), otherIds: JSON.stringify(others) };
};

/** An import is in no one place, so a user who is limited to places sees only their own. */
export const seenImports = (db) => (scopeOf(db) ? { userId: scopeOf(db).userId } : {});

/** The id of the import that first brought in this very file, unless it was undone. */
export const findImportOf = async (db, kind, digest) =>
  (await findRow(db, 'imports', { kind, digest, undoneAt: null, ...seenImports(db) }))?.id ?? null;

const traceOf = ({ table, before, after: { id, courseId, stamp } }) =>
  table === 'enrollments'
    ? { list: 'courseIds', id: courseId, stamp }
    : { list: before ? 'updatedIds' : table, id, stamp };

/** All that an undo needs to know of these steps, which made these `changes`. */
export const tracesOf = (steps, changes) => [
  ...changes.map(traceOf),
  ...steps.filter(({ what }) => what === 'seats').map(({ id, added }) => ({ id, seats: added })),
];

/** Saves the import's row with the `traces` that it has left so far. Until it has its `totals`, it is in no list. */
export const recordProgress = (tx, { id, kind, fileName, now }, traces, totals) => {
  const distinct = (some, field) => [...new Set(some.map((trace) => trace[field]))].filter(Boolean);
  const lists = [...groupBy(traces, ({ list }) => list)].map(([list, own]) => [list, distinct(own, 'id')]);
  const { updatedIds, courseIds, ...added } = Object.fromEntries(lists);
  const addedSeats = Object.fromEntries(traces.filter(({ seats }) => seats).map(({ id, seats }) => [id, seats]));
  return tx.db
    .replaceInto('imports')
    .values({
      ...{ id, kind, userId: tx.userId, userName: tx.user.name, importedAt: now, stamp: tx.stamp },
      fileName: cleanLine(fileName.slice(0, 200)),
      ...columnsFor({ kind, added, updatedIds, courseIds, addedSeats, stamps: distinct([...traces, tx], 'stamp') }),
      ...totals,
    })
    .execute();
};

/** Ends an import, and gives its answer. */
export const recordImport = async (tx, about, traces, { answer, digest, listedIds }) => {
  const { id, kind } = about;
  const { created, existing, failed, updated = 0, enrolled = 0, courseId = null, skipped } = answer;
  // The same file sent twice is no second list of these people, and must not stand in the way of undoing the first.
  const isRepeat = created + updated + enrolled === 0 && Boolean(await findImportOf(tx.db, kind, digest));
  const isListed = !isRepeat && created + existing > 0;
  await recordProgress(tx, about, traces, {
    ...{ courseId, created, existing, updated, failed, enrolled },
    digest: isListed ? digest : null,
    listedIds: isListed ? JSON.stringify(skipped.map((known) => known.id).concat(listedIds)) : null,
  });
  tx.note('import', kind, { rowKey: id, values: { created, existing, failed } });
  return { id, ...answer };
};

/** The imports that added or named someone, newest first. */
export const listImports = (kind) => (db, params) =>
  pageOf(
    db
      .selectFrom('imports')
      .where(matching({ kind, ...seenImports(db) }))
      .where((eb) => eb('created', '>', 0).or('enrolled', '>', 0).or('keptCount', '>', 0).or('digest', 'is not', null)),
    params,
    (page) => page.select(SHOWN_COLUMNS).orderBy('stamp', 'desc').execute(),
  );

/** Gives each of these `{ table, id }` the `name` that its record has now and any `courseTitle`, and drops those that are gone. */
export const withNames = async (db, entries) => {
  const records = [];
  for (const table of new Set(entries.map((entry) => entry.table))) {
    const ids = entries.filter((entry) => entry.table === table).map(({ id }) => id);
    records.push(await rowsAmong(db, table, 'id', ids, ['id', `${RECORDS[table].nameField} as name`]));
  }
  const named = byKey(records.flat(), 'id');
  const courseIds = entries.map(({ courseId }) => courseId);
  const courses = byKey(await rowsAmong(db, 'courses', 'id', courseIds, ['id', 'title']), 'id');
  return entries
    .filter(({ id }) => named.has(id))
    .map((entry) => ({ ...entry, ...named.get(entry.id), courseTitle: courses.get(entry.courseId)?.title }));
};

/** An import, with what its undoing `kept`. */
export const getImport = async (db, { id }) => {
  const { kept, ...record } = found(
    await db
      .selectFrom('imports')
      .select([...SHOWN_COLUMNS, 'kept'])
      .where(matching({ id, ...seenImports(db) }))
      .executeTakeFirst(),
  );
  // 0.2.1 kept only records of the import's own kind, and did not say so.
  const entries = (JSON.parse(kept) ?? []).map((entry) => ({ what: 'record', table: record.kind, ...entry }));
  return { ...record, kept: await withNames(db, entries) };
};
