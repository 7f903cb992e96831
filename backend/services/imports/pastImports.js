import { byKey, pageOf } from '../../../common/queries/rows.js';
import { found } from '../../../common/rules/refusal.js';
import { cleanLine } from '../../../common/rules/text.js';
import { rowsAmong } from '../storage/batches.js';

const SHOWN_COLUMNS = [
  ...['id', 'kind', 'fileName', 'userName', 'importedAt', 'undoneAt', 'courseId'],
  ...['created', 'existing', 'failed', 'enrolled', 'keptCount'],
];
const NAME_COLUMN = { students: 'fullName as name', regions: 'name' };

export const recordImport = async (tx, { kind, fileName, courseId = null, recordIds, ...answer }) => {
  const { created, existing, failed, enrolled = 0 } = answer;
  const id = tx.newId();
  await tx.db
    .insertInto('imports')
    .values({
      ...{ id, kind, courseId, created, existing, failed, enrolled },
      fileName: cleanLine(fileName.slice(0, 200)),
      userName: tx.user.name,
      importedAt: tx.now,
      stamp: tx.stamp,
      recordIds: JSON.stringify(recordIds),
    })
    .execute();
  tx.note('import', kind, { rowKey: id, values: { created, existing, failed } });
  return id;
};

/** The imports that changed something, newest first. */
export const listImports = (kind) => (db, params) =>
  pageOf(
    db
      .selectFrom('imports')
      .where('kind', '=', kind)
      .where((eb) => eb('created', '>', 0).or('enrolled', '>', 0)),
    params,
    (page) => page.select(SHOWN_COLUMNS).orderBy('stamp', 'desc').execute(),
  );

/** An import, with the records that its undoing `kept`, under the names that they have now. */
export const getImport = async (db, { id }) => {
  const { kept, ...record } = found(
    await db
      .selectFrom('imports')
      .select([...SHOWN_COLUMNS, 'kept'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const entries = JSON.parse(kept) ?? [];
  const ids = entries.map((entry) => entry.id);
  const named = byKey(await rowsAmong(db, record.kind, 'id', ids, ['id', NAME_COLUMN[record.kind]]), 'id');
  return {
    ...record,
    kept: entries.filter((entry) => named.has(entry.id)).map((entry) => ({ ...entry, ...named.get(entry.id) })),
  };
};
