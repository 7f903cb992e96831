import { CompiledQuery, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { Refusal } from '../../../../common/rules/refusal.js';
import { statementRunner } from './statements.js';

const createDriver = (sqlite) => {
  const run = statementRunner(sqlite);
  const connection = {
    async executeQuery({ sql, parameters, query }) {
      try {
        return { rows: await run(sql, [...parameters]) };
      } catch (cause) {
        // A browser doesn't tell a full disk from any other failure to write.
        throw query.kind === 'SelectQueryNode' ? cause : new Refusal(507, 'device_storage', { cause });
      }
    },
  };
  const statement = (sql) => () => connection.executeQuery(CompiledQuery.raw(sql));
  let lastTurn = Promise.resolve();
  let endTurn;

  return {
    // There is one connection, so a transaction has it to itself and everything else waits.
    acquireConnection: () =>
      new Promise((grant) => {
        const turn = () =>
          new Promise((end) => {
            endTurn = end;
            grant(connection);
          });
        lastTurn = lastTurn.then(turn);
      }),
    releaseConnection: async () => endTurn(),
    beginTransaction: statement('begin'),
    commitTransaction: statement('commit'),
    rollbackTransaction: statement('rollback'),
    init: async () => {},
    destroy: () => sqlite.closeAsync(),
  };
};

/** Runs Kysely on an open expo-sqlite database. */
export const expoDialect = (sqlite) => ({
  createDriver: () => createDriver(sqlite),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
