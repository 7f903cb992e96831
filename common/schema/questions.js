import { addColumns, COUNT, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from './defineTable.js';

/** A migration: a programme's own questions, and the columns for their answers. */
export const addQuestions = async (db, engine) => {
  await defineTable(db, engine, 'questions', {
    columns: {
      id: required(ID),
      name: required(LINE),
      nameAr: LINE,
      nameFr: LINE,
      nameEn: LINE,
      uniqueKey: required(LINE),
      nameKey: required(TEXT),
      sortKeyAr: LINE,
      sortKeyFr: LINE,
      sortKeyEn: LINE,
      about: required(WORD),
      type: required(WORD),
      choices: required(TEXT),
      sensitive: COUNT,
      retired: COUNT,
      position: COUNT,
      updatedAt: required(INSTANT),
      stamp: required('bigint'),
    },
    indexes: [['stamp', 'id']],
  });
  for (const table of ['students', 'followUps']) await addColumns(db, engine, table, { answers: TEXT });
};
