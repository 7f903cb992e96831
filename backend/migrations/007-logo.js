import { COUNT, defineTable, required, TEXT, WORD } from '../../common/schema/defineTable.js';

// One row at most. The picture is base64 text, which both engines store and back up alike.
export const up = (db, engine) =>
  defineTable(db, engine, 'logo', { columns: { id: COUNT, mimeType: required(WORD), base64: required(TEXT) } });
