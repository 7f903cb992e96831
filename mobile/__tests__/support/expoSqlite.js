import Database from 'better-sqlite3';
import { asExpoDatabase } from '../../services/offline/__tests__/support/nodeSqlite.js';

export const openDatabaseAsync = async () => asExpoDatabase(new Database(':memory:'));
