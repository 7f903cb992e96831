import { byKey, findRows } from '../../../../common/queries/rows.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { enrollStudents } from '../../../../common/writes/enrollments.js';
import { WRITES } from '../../../../common/writes/index.js';
import { studentColumns } from '../../../../common/writes/students.js';
import { inBatches, rowsAmong } from '../../storage/batches.js';
import { performWrite } from '../../writes/runWrite.js';

const VILLAGE_COLUMNS = ['id', 'level', 'stateId', 'departmentId', 'municipalityId'];

/** The villages that these records name, by id. */
export const readVillages = async (db, records) => {
  const ids = records.map(({ villageId }) => villageId);
  return byKey(await rowsAmong(db, 'regions', 'id', ids, VILLAGE_COLUMNS), 'id');
};

/** Saves what `settlePeople` decided, and gives each new row its record's `id`. Gives what undoing it needs. */
export const savePeople = async (tx, { rows, updates, items }) => {
  const itemIds = {};
  for (const { list, ...item } of items) {
    const create = Object.values(WRITES).find(({ creates }) => creates === list);
    (itemIds[list] ??= []).push((await performWrite(tx, create, item)).id);
  }

  const newcomers = rows.filter(({ outcome }) => outcome === 'new');
  const villages = await readVillages(tx.db, [...newcomers.map(({ fields }) => fields), ...updates.values()]);
  const columnsOf = (fields) => studentColumns(fields, villages.get(fields.villageId));

  const storedRowOf = (row) =>
    Object.assign(columnsOf(row.fields), { id: (row.id = tx.newId()), createdBy: tx.userId, updatedAt: tx.now });
  // By name, rows pass through the largest indexes once, instead of hopping about them.
  const byName = newcomers.toSorted((first, second) => (first.fields.fullName < second.fields.fullName ? -1 : 1));
  await inBatches(byName, (batch) => tx.insert('students', batch.map(storedRowOf)));
  await inBatches([...updates.keys()], async (ids) => {
    for (const stored of await findRows(tx.db, 'students', { id: ids }))
      await tx.update('students', stored, columnsOf(updates.get(stored.id)));
  });
  return { recordIds: byName.map(({ id }) => id), updatedIds: [...updates.keys()], itemIds };
};

export const saveStudents = async (tx, { seats, ...people }) => {
  if (seats?.needed > seats?.free) throw new Refusal(409, 'course_full');
  const saved = await savePeople(tx, people);
  const studentIds = seats?.needed > 0 && [...saved.recordIds, ...seats.knownIds];
  // A limited user sees a newcomer from elsewhere only once they are enrolled.
  const lookedUp = tx.lookedUp && (() => saved.recordIds);
  if (studentIds) await performWrite({ ...tx, lookedUp }, enrollStudents, { courseId: seats.courseId, studentIds });
  return saved;
};
