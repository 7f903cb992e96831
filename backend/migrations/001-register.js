import { createRegisterTables } from '../../common/schema/register.js';

export const up = (db, engine) => createRegisterTables(db, engine, { feedIndexes: true });
