import { sql } from 'kysely';

// Column types that SQLite and MySQL both accept.
export const ID = 'varchar(36)';
export const DATE = 'varchar(10)';
export const INSTANT = 'varchar(24)';
export const WORD = 'varchar(40)';
export const LINE = 'varchar(255)';
export const TEXT = 'mediumtext';
export const COUNT = 'integer not null default 0';
export const required = (type) => `${type} not null`;

/**
 * Creates a table and its indexes on either engine. A `clustered` table is stored in the order of its key.
 * MySQL compares text byte for byte here, as SQLite does; names are compared through keys folded in JavaScript.
 */
export const defineTable = async (
  db,
  engine,
  name,
  { columns, key = ['id'], indexes = [], unique = [], clustered },
) => {
  const indexName = (indexed) => `${name}_${indexed.map((column) => column.replace(/(Id|Count)$/, '')).join('_')}`;
  const list = (indexed) => sql.join(indexed.map((column) => sql.id(column)));
  const allIndexes = [
    ...indexes.map((indexed) => ['index', indexed]),
    ...unique.map((indexed) => ['unique index', indexed]),
  ];
  const parts = [
    ...Object.entries(columns).map(([column, type]) => sql`${sql.id(column)} ${sql.raw(type)}`),
    sql`primary key (${list(key)})`,
  ];
  const create = (options) =>
    sql`create table if not exists ${sql.id(name)} (${sql.join(parts)}) ${sql.raw(options)}`.execute(db);

  if (engine === 'mysql') {
    // MySQL cannot roll a migration back. With one statement a table, an interrupted one can run again.
    parts.push(
      ...allIndexes.map(([kind, indexed]) => sql`${sql.raw(kind)} ${sql.id(indexName(indexed))} (${list(indexed)})`),
    );
    await create('engine InnoDB character set utf8mb4 collate utf8mb4_bin');
    return;
  }
  await create(clustered ? 'without rowid' : '');
  for (const [kind, indexed] of allIndexes) {
    await sql`create ${sql.raw(kind)} if not exists ${sql.id(indexName(indexed))} on ${sql.id(name)} (${list(indexed)})`.execute(
      db,
    );
  }
};

/** Adds those of `columns` that the table lacks, so that an interrupted migration can run again. */
export const addColumns = async (db, engine, table, columns) => {
  const listing =
    engine === 'mysql'
      ? sql`select column_name as name from information_schema.columns where table_schema = database() and table_name = ${table}`
      : sql`select name from pragma_table_info(${table})`;
  const present = (await listing.execute(db)).rows.map(({ name }) => name);
  for (const [column, type] of Object.entries(columns).filter(([name]) => !present.includes(name)))
    await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
};

const hasIndex = async (db, engine, name) => {
  const listing =
    engine === 'mysql'
      ? sql`select 1 from information_schema.statistics where table_schema = database() and index_name = ${name}`
      : sql`select 1 from sqlite_master where name = ${name}`;
  return (await listing.execute(db)).rows.length > 0;
};

/** Indexes columns unless that has been done, so that an interrupted migration can run again. */
export const addIndex = async (db, engine, table, ...columns) => {
  const name = [table, ...columns].join('_');
  if (!(await hasIndex(db, engine, name))) await db.schema.createIndex(name).on(table).columns(columns).execute();
};

export const dropIndex = async (db, engine, table, name) => {
  const drop = db.schema.dropIndex(name);
  if (await hasIndex(db, engine, name)) await (engine === 'mysql' ? drop.on(table) : drop).execute();
};
