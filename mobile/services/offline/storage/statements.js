import { ignore } from '../tasks.js';

const MOST_KEPT = 300;
const MOST_PARAMETERS = 20;

// A statement made for one long list seldom runs twice, and some pragmas act when they are prepared.
const isReusable = (sql, parameters) => parameters.length <= MOST_PARAMETERS && !sql.startsWith('pragma');

const rowsOf = async (statement, parameters) => (await statement.executeAsync(parameters)).getAllAsync();

/**
 * Gives `run(sql, parameters)` on an open expo-sqlite database, for one caller at a time.
 * It keeps statements prepared, since each step of one is a trip to another thread.
 */
export const statementRunner = (sqlite) => {
  const kept = new Map();

  return async (sql, parameters) => {
    if (!kept.has(sql)) {
      if (kept.size === MOST_KEPT || !isReusable(sql, parameters)) return sqlite.getAllAsync(sql, parameters);
      kept.set(sql, await sqlite.prepareAsync(sql));
    }
    const statement = kept.get(sql);
    try {
      return await rowsOf(statement, parameters);
    } catch (error) {
      // SQLite reports a statement's failure once more when it is reset or finalized.
      kept.delete(sql);
      await statement.finalizeAsync().catch(ignore);
      throw error;
    }
  };
};
