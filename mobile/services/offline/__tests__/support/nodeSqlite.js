/** The part of an expo-sqlite database that the app uses, on a better-sqlite3 one. `onStatement` may throw. */
export const asExpoDatabase = (database, onStatement = () => {}) => ({
  execAsync: async (text) => void database.exec(text),
  closeAsync: async () => void database.close(),
  async getAllAsync(text, parameters) {
    onStatement();
    const statement = database.prepare(text);
    if (statement.reader) return statement.all(parameters).map((row) => ({ ...row }));
    statement.run(parameters);
    return [];
  },
});
