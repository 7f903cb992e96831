import { addColumns, COUNT, TEXT, WORD } from '../../common/schema/defineTable.js';

// The file's digest, the known records that it named, and the ids of what it changed or added to the lists.
export const up = (db, engine) =>
  addColumns(db, engine, 'imports', { updated: COUNT, digest: WORD, listedIds: TEXT, otherIds: TEXT });
