import { addColumns, COUNT, DATE, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from './defineTable.js';

const named = {
  id: required(ID),
  name: required(LINE),
  nameAr: LINE,
  nameFr: LINE,
  nameEn: LINE,
  updatedAt: required(INSTANT),
  stamp: required('bigint'),
};

/** A migration: projects, their indicators, and the columns of a past course that came in as a summary. */
export const addProjects = async (db, engine) => {
  await defineTable(db, engine, 'projects', {
    columns: {
      ...named,
      uniqueKey: required(LINE),
      nameKey: required(TEXT),
      sortKeyAr: LINE,
      sortKeyFr: LINE,
      sortKeyEn: LINE,
      funder: LINE,
      startDate: required(DATE),
      yearStartMonth: required('integer'),
      youthMinAge: 'integer',
      youthMaxAge: 'integer',
    },
    indexes: [['stamp', 'id']],
  });
  await defineTable(db, engine, 'indicators', {
    columns: {
      ...named,
      projectId: required(ID),
      position: COUNT,
      figure: required(WORD),
      filters: required(TEXT),
      yearTargets: required(TEXT),
      finalTarget: 'integer',
    },
    indexes: [['stamp', 'id']],
  });
  await addColumns(db, engine, 'courses', { projectId: ID, importedSessions: 'integer' });
  await addColumns(db, engine, 'enrollments', { importedDays: 'integer' });
};
