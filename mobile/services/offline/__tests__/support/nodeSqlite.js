/** The part of an expo-sqlite database that the app uses, on a better-sqlite3 one. `onStatement` may throw. */
export const asExpoDatabase = (database, onStatement = () => {}) => {
  const rowsOf = (statement, parameters) => {
    onStatement();
    if (statement.reader) return statement.all(parameters).map((row) => ({ ...row }));
    statement.run(parameters);
    return [];
  };

  return {
    execAsync: async (text) => void database.exec(text),
    closeAsync: async () => void database.close(),
    getAllAsync: async (text, parameters) => rowsOf(database.prepare(text), parameters),
    async prepareAsync(text) {
      let statement = database.prepare(text);
      return {
        async executeAsync(parameters) {
          const rows = rowsOf(statement, parameters);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void (statement = null),
      };
    },
  };
};
