import { matching } from '../../../common/queries/conditions.js';
import { byKey, findRow, pageOf } from '../../../common/queries/rows.js';
import { RECORDS } from '../../../common/records/index.js';
import { found } from '../../../common/rules/refusal.js';
import { cleanLine } from '../../../common/rules/text.js';
import { scopeOf } from '../../../common/scope/within.js';
import { rowsAmong } from '../storage/batches.js';

const SHOWN_COLUMNS = [
  ...['id', 'kind', 'fileName', 'userName', 'importedAt', 'undoneAt', 'courseId'],
  ...['created', 'existing', 'updated', 'failed', 'enrolled', 'keptCount'],
  (eb) => eb.selectFrom('courses').select('title').whereRef('courses.id', '=', 'imports.courseId').as('courseTitle'),
];

/** The table of an import's `recordIds`. */
export const tableOf = ({ kind }) => (kind === 'regions' ? 'regions' : 'students');

/** An import is in no one place, so a user who is limited to places sees only their own. */
export const seenImports = (db) => (scopeOf(db) ? { userId: scopeOf(db).userId } : {});

/** The id of the import that first brought in this very file, unless it was undone. */
export const findImportOf = async (db, kind, digest) =>
  (await findRow(db, 'imports', { kind, digest, undoneAt: null, ...seenImports(db) }))?.id ?? null;

export const recordImport = async (tx, { kind, fileName, digest }, answer, { recordIds, listedIds = [], ...saved }) => {
  const { created, existing, failed, updated = 0, enrolled = 0, courseId = null, skipped } = answer;
  // The same file sent twice is no second list of these people, and must not stand in the way of undoing the first.
  const isRepeat = created + updated + enrolled === 0 && Boolean(await findImportOf(tx.db, kind, digest));
  const isListed = !isRepeat && created + existing > 0;
  const id = tx.newId();
  await tx.db
    .insertInto('imports')
    .values({
      ...{ id, kind, courseId, created, existing, updated, failed, enrolled },
      fileName: cleanLine(fileName.slice(0, 200)),
      userId: tx.userId,
      userName: tx.user.name,
      importedAt: tx.now,
      stamp: tx.stamp,
      recordIds: JSON.stringify(recordIds),
      digest: isListed ? digest : null,
      listedIds: isListed ? JSON.stringify(skipped.map((known) => known.id).concat(listedIds)) : null,
      otherIds: JSON.stringify(saved),
    })
    .execute();
  tx.note('import', kind, { rowKey: id, values: { created, existing, failed } });
  return id;
};

/** The imports that added or named someone, newest first. */
export const listImports = (kind) => (db, params) =>
  pageOf(
    db
      .selectFrom('imports')
      .where(matching({ kind, ...seenImports(db) }))
      .where((eb) => eb('created', '>', 0).or('enrolled', '>', 0).or('digest', 'is not', null)),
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
