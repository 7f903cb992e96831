import { byKey, findRow, findRows } from '../../../common/queries/rows.js';
import { can } from '../../../common/rules/permissions.js';
import { found, Refusal } from '../../../common/rules/refusal.js';
import { removeEnrollments } from '../../../common/writes/enrollments.js';
import { inBatches, rowsAmong } from '../storage/batches.js';

const USES = {
  students: { column: 'studentId', tables: ['enrollments', 'documents', 'certificates', 'merges'] },
  regions: { column: 'villageId', tables: ['students', 'courses', 'cooperatives'] },
};

/** An enrollment still has the import's stamp until a mark or a score touches it. */
const undoEnrollments = async (tx, { courseId, stamp }) => {
  const course = await findRow(tx.db, 'courses', { id: courseId });
  if (!course || course.archivedAt) return;
  const certified = byKey(await findRows(tx.db, 'certificates', { courseId }), 'studentId');
  const untouched = await findRows(tx.db, 'enrollments', { courseId, stamp });
  const studentIds = untouched.map(({ studentId }) => studentId).filter((id) => !certified.has(id));
  if (studentIds.length > 0) await removeEnrollments(tx, courseId, studentIds);
};

/** A place stays while any place under it does, whether the import made that one or not. */
const keepAncestors = async (db, ids, reasons) => {
  const imported = new Set(ids);
  const children = byKey(await rowsAmong(db, 'regions', 'parentId', ids, ['id', 'parentId']), 'id');
  for (const child of children.values()) {
    if (imported.has(child.id) && !reasons.has(child.id)) continue;
    for (let place = child; place; place = children.get(place.parentId))
      if (!reasons.has(place.parentId)) reasons.set(place.parentId, 'used');
  }
};

/** Why each record that must stay does, by id: `changed` or `used`. */
const reasonsToKeep = async (db, { kind, importedAt }, records) => {
  const ids = records.map(({ id }) => id);
  const { column, tables } = USES[kind];
  const reasons = new Map();
  for (const table of tables)
    for (const use of await rowsAmong(db, table, column, ids)) reasons.set(use[column], 'used');
  for (const { id, updatedAt } of records) if (updatedAt !== importedAt) reasons.set(id, 'changed');
  if (kind === 'regions') await keepAncestors(db, ids, reasons);
  return reasons;
};

/** Removes what an import added and nobody has changed or used. Run again, it removes what has since come free. */
export const undoImport = async (tx, id) => {
  const past = found(await findRow(tx.db, 'imports', { id }));
  if (past.kind === 'regions' && !can(tx.user.role, 'administer')) throw new Refusal(403, 'forbidden');
  if (past.courseId) await undoEnrollments(tx, past);

  const records = await rowsAmong(tx.db, past.kind, 'id', JSON.parse(past.recordIds), ['id', 'updatedAt']);
  const reasons = await reasonsToKeep(tx.db, past, records);
  const free = records.map((record) => record.id).filter((recordId) => !reasons.has(recordId));
  await inBatches(free, async (batch) => void (await tx.remove(past.kind, { id: batch })));

  const kept = [...reasons].map(([recordId, reason]) => ({ id: recordId, reason }));
  await tx.db
    .updateTable('imports')
    .set({
      undoneAt: tx.now,
      recordIds: JSON.stringify([...reasons.keys()]),
      kept: JSON.stringify(kept),
      keptCount: kept.length,
    })
    .where('id', '=', id)
    .execute();
  tx.note('undoImport', past.kind, { rowKey: id, values: { removed: free.length, kept: kept.length } });
  return { id, removed: free.length, kept };
};
