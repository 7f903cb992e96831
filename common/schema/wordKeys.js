import { REFERENCE_LISTS } from '../records/reference.js';
import { nameKeyOf, nameKeyOfAll } from '../rules/text.js';
import { addColumns, addIndex, LINE } from './defineTable.js';
import { refillColumns } from './refillColumns.js';

/** A migration: keys keep their words apart, translations get keys to sort by, and students an index of births. */
export const keepWordsInKeys = async (db, engine) => {
  if (engine === 'sqlite') {
    for (const index of ['students_latin', 'students_arabic', 'students_village'])
      await db.schema.dropIndex(index).ifExists().execute();
    // With these in it, a sort by village never touches the table.
    await db.schema
      .createIndex('students_village')
      .on('students')
      .columns(['villageId', 'nameKey', 'id', 'gender'])
      .execute();
  }
  await addIndex(db, engine, 'students', 'birthDate');
  await refillColumns(db, 'students', { nameKey: (row) => nameKeyOf(row.fullName) });
  await refillColumns(db, 'courses', { nameKey: (row) => nameKeyOf(row.title) });
  await refillColumns(db, 'teachers', {
    nameKey: (row) => nameKeyOf(row.name),
    qualificationsKey: (row) => nameKeyOfAll(JSON.parse(row.qualifications)),
  });
  for (const table of ['regions', 'cooperatives', 'specialties', 'subjects']) {
    const { nameKey, sortKeyAr, sortKeyFr, sortKeyEn } = REFERENCE_LISTS[table].searchKeys;
    await addColumns(db, engine, table, { sortKeyAr: LINE, sortKeyFr: LINE, sortKeyEn: LINE });
    await refillColumns(db, table, { nameKey, sortKeyAr, sortKeyFr, sortKeyEn });
  }
};
