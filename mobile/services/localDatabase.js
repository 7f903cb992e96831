import { openDatabaseAsync } from 'expo-sqlite';
import { prepareDatabase } from './offline/database.js';

export const openLocalDatabase = async () => prepareDatabase(await openDatabaseAsync('sanara.db'));
