import { addColumns } from '../../common/schema/defineTable.js';

export const up = (db, engine) => addColumns(db, engine, 'history', { likeId: 'bigint' });
