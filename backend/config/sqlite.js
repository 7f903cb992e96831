import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const WRITER_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = FAST',
  // Each write has a savepoint, whose journal would otherwise go to a file.
  'temp_store = MEMORY',
  'cache_size = -64000',
  // Or the log would keep for good the size that an import or a restore gave it.
  'journal_size_limit = 67108864',
];

const connect = (source, options) => new Database(source, { timeout: 20_000, ...options });

// A plain insert copies each page that it touches, so as to undo just itself: a gigabyte in a large import.
// Here a failed statement always undoes its whole write.
const withoutOwnJournal = (text) => text.replace(/^insert into/, 'insert or fail into');

// The library gives rows three times as fast in arrays as in objects, so their columns are named here.
const withQuickRows = (statement) => {
  let [names, blank] = [[], {}];
  const asObject = (values) => {
    // At first, and once a migration has added a column.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]] = values[column];
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(asObject),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield asObject(values);
    },
  };
};

const kyselyOver = (connection, pragmas) => {
  for (const pragma of pragmas) connection.pragma(pragma);
  const prepare = (text) => {
    const statement = connection.prepare(withoutOwnJournal(text));
    return statement.reader ? withQuickRows(statement.raw()) : statement;
  };
  // Kysely prepares every statement anew, which costs more than most of our queries.
  const statements = new LRUCache({ max: 300, memoMethod: prepare });
  const database = {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    // On a full disk SQLite rolls back by itself. Unless Kysely sees that, its own rollback fails and hides the cause.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
};

/**
 * A connection that only reads, to a file or to the bytes of a database.
 * For a single job, a large cache takes longer to fill than it saves.
 */
export const openSqliteReader = ({ file, bytes }, cacheMb = 6) =>
  kyselyOver(bytes ? connect(Buffer.from(bytes)) : connect(file, { fileMustExist: true }), [
    'query_only = ON',
    `cache_size = -${cacheMb * 1000}`,
  ]);

export const openSqlite = (file) => {
  const connection = connect(file);
  const db = kyselyOver(connection, WRITER_PRAGMAS);
  // A database in memory has a single connection, so another can only read a copy, taken between two writes.
  const source = () => (connection.memory ? { bytes: connection.serialize() } : { file });
  const readerSource = () => (connection.memory ? db.connection().execute(source) : source());
  const openReader = () => openSqliteReader(source());
  return {
    engine: 'sqlite',
    db,
    reader: connection.memory ? db : openSqliteReader({ file }, 32),
    openReader,
    readerSource,
  };
};
