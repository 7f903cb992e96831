import { sql } from 'kysely';
import { addColumns, addIndex, COUNT, defineTable, ID, required, TEXT, WORD } from '../../common/schema/defineTable.js';
import { perStatement } from '../../common/writes/writer.js';

// Until now only an import's own list told its students from those of the form.
const fillRegisteredBy = async (db) => {
  await sql`update students set registeredBy = createdBy`.execute(db);
  const imports = await db.selectFrom('imports').select('recordIds').where('kind', '=', 'students').execute();
  for (const ids of imports.flatMap(({ recordIds }) => perStatement(JSON.parse(recordIds))))
    await db.updateTable('students').set({ registeredBy: null }).where('id', 'in', ids).execute();
};

export const up = async (db, engine) => {
  await addColumns(db, engine, 'users', { regionIds: TEXT, figuresOnly: COUNT });
  await addColumns(db, engine, 'tombstones', { studentId: ID, courseId: ID });
  await addColumns(db, engine, 'imports', { userId: ID });
  await defineTable(db, engine, 'moves', {
    columns: {
      stamp: required('bigint'),
      entity: required(WORD),
      rowKey: required(ID),
      villageId: required(ID),
      stateId: ID,
      departmentId: ID,
      municipalityId: ID,
      registeredBy: ID,
    },
    key: ['stamp', 'entity', 'rowKey', 'villageId'],
    clustered: true,
  });
  await fillRegisteredBy(db);
  if (engine === 'mysql') await addIndex(db, engine, 'students', 'registeredBy');
  else
    await sql`create index students_registeredBy on students (registeredBy) where registeredBy is not null`.execute(db);
};
