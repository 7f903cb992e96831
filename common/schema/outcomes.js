import { COUNT, DATE, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from './defineTable.js';

const stored = { id: required(ID), updatedAt: required(INSTANT), stamp: required('bigint') };
const afterCourse = { ...stored, studentId: required(ID), courseId: required(ID) };
const BY_STAMP = ['stamp', 'id'];

/** A migration: follow-up visits, the items of kits, and their handovers. */
export const addOutcomes = async (db, engine) => {
  await defineTable(db, engine, 'items', {
    columns: {
      ...stored,
      ...{ name: required(LINE), nameAr: LINE, nameFr: LINE, nameEn: LINE },
      ...{ uniqueKey: required(LINE), nameKey: required(TEXT), sortKeyAr: LINE, sortKeyFr: LINE, sortKeyEn: LINE },
    },
    indexes: [BY_STAMP],
  });
  await defineTable(db, engine, 'followUps', {
    columns: {
      ...afterCourse,
      visitDate: required(DATE),
      outcome: required(WORD),
      applying: 'integer',
      subjectIds: required(TEXT),
      note: TEXT,
    },
    // The first tells who is still due without touching the table.
    indexes: [['studentId', 'courseId', 'outcome', 'visitDate'], ['courseId'], ['visitDate'], BY_STAMP],
  });
  await defineTable(db, engine, 'handovers', {
    columns: { ...afterCourse, itemId: required(ID), quantity: COUNT, handedOn: required(DATE), nthTime: COUNT },
    indexes: [['studentId', 'itemId', 'nthTime'], ['courseId'], ['handedOn'], BY_STAMP],
  });
};
