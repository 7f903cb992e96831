import { getSettings } from '../queries/settings.js';
import { addColumns, COUNT, DATE, defineTable, ID, INSTANT, LINE, required, WORD } from './defineTable.js';
import { addOutcomes } from './outcomes.js';
import { addProjects } from './projects.js';
import { addQuestions } from './questions.js';
import { keepWordsInKeys } from './wordKeys.js';

/**
 * Each change to the copied tables since `register.js`, as `(db, engine)`. The server and every device run the same
 * step on their own rows, so a device keeps its copy. The numbers run on from those of backend/migrations.
 * MySQL cannot roll a step back, so each must be safe to run again, as `defineTable` and `addColumns` are.
 */
export const COPY_MIGRATIONS = {
  async '013-archivedCompletion'(db, engine) {
    await addColumns(db, engine, 'courses', { completionPercent: 'integer' });
    const { completionPercent } = await getSettings(db);
    await db.updateTable('courses').set({ completionPercent }).where('archivedAt', 'is not', null).execute();
  },
  '016-wordKeys': keepWordsInKeys,
  async '021-fieldWork'(db, engine) {
    await addColumns(db, engine, 'courses', { plannedSessions: 'integer' });
    for (const table of ['regions', 'cooperatives']) await addColumns(db, engine, table, { proposed: COUNT });
    await defineTable(db, engine, 'listMerges', {
      columns: {
        id: required(ID),
        intoId: required(ID),
        name: required(LINE),
        parentId: ID,
        stamp: required('bigint'),
      },
      indexes: [['stamp', 'id']],
    });
  },
  '022-registeredBy': (db, engine) => addColumns(db, engine, 'students', { registeredBy: ID }),
  '024-projects': addProjects,
  '028-attachments': (db, engine) =>
    defineTable(db, engine, 'attachments', {
      columns: {
        id: required(ID),
        courseId: required(ID),
        kind: required(WORD),
        sessionDate: DATE,
        fileKey: WORD,
        mimeType: required(WORD),
        sizeBytes: COUNT,
        uploadedAt: required(INSTANT),
        stamp: required('bigint'),
      },
      indexes: [['courseId'], ['stamp', 'id']],
    }),
  '040-outcomes': addOutcomes,
  '042-questions': addQuestions,
  '050-dormantCourses': (db, engine) => addColumns(db, engine, 'courses', { dormant: COUNT }),
};
