import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { prepareDatabase } from './offline/storage/database.js';

export const openLocalDatabase = async () => {
  const sqlite = await openDatabaseAsync('sanara.db');
  // One tab has the file to itself, so SQLite needn't look at it again before every statement.
  if (Platform.OS === 'web') await sqlite.execAsync('pragma locking_mode = exclusive');
  return prepareDatabase(sqlite);
};
