import { sql } from 'kysely';
import { findRow } from '../../../../common/queries/rows.js';
import { clearCopy, COPY_TABLES, refreshStatistics } from '../copy/copy.js';
import { readCopyState } from '../copy/copyState.js';
import { AT_RISK, storeChanges } from '../queue/queue.js';

// Every other table outside the copy holds work, and has an `owner` column.
const NOBODYS_TABLES = ['copyMigrations', 'spareRoom'];

const namesFrom = async (db, query) => (await query.execute(db)).rows.map(({ name }) => name);

export const workTablesOf = async (db) => {
  const tables = await namesFrom(
    db,
    sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
  );
  return tables.filter((table) => ![...COPY_TABLES, ...NOBODYS_TABLES].includes(table));
};

const copyRows = async (db, table, condition = sql`true`) => {
  const names = await namesFrom(db, sql`select name from pragma_table_info(${table})`);
  const columns = sql.join(names.map((name) => sql.id(name)));
  await sql`insert or ignore into ${sql.id('main', table)} (${columns})
    select ${columns} from ${sql.id('earlier', table)} where ${condition}`.execute(db);
};

const identityOf = ({ key, kind, savedAt }) => [key, kind, savedAt].join();

/** Puts the earlier writes ahead of those that are here, but for any that an interrupted run has brought already. */
const joinQueues = async ({ db, owner }) => {
  const writesIn = async (table) => {
    const rows = await db.selectFrom(table).select('write').where('owner', '=', owner).orderBy('id').execute();
    return rows.map(({ write }) => JSON.parse(write));
  };
  const own = await writesIn('main.queue');
  const known = new Set(own.map(identityOf));
  const earlier = (await writesIn('earlier.queue')).filter((write) => !known.has(identityOf(write)));
  if (earlier.length === 0) return;

  const later = (number) => number && number + earlier.at(-1).id;
  const writes = [
    // They were made on another copy, perhaps before the server was restored.
    ...earlier.map((write) => ({ ...write, covers: null, isDoubted: AT_RISK.includes(write.state) })),
    ...own.map((write) => ({
      ...write,
      id: later(write.id),
      serial: later(write.serial),
      ticket: later(write.ticket),
    })),
  ];
  await db.deleteFrom('main.queue').where('owner', '=', owner).execute();
  await storeChanges({ db, owner }, writes, []);
};

const copyAll = (db, owner, { withCopy }) =>
  db.transaction().execute(async (trx) => {
    const isUnused = !(await findRow(trx, 'copyStates', { owner })) && !(await findRow(trx, 'queue', { owner }));
    for (const table of await workTablesOf(trx)) {
      if (table === 'queue' && !isUnused) await joinQueues({ db: trx, owner });
      else await copyRows(trx, table, sql`owner = ${owner}`);
    }
    if (!isUnused) return;
    // With no cursor, the copy there is another user's.
    if (!withCopy || !(await readCopyState({ db: trx, owner })).cursor) return clearCopy(trx);
    for (const table of COPY_TABLES) await copyRows(trx, table);
    await refreshStatistics(trx);
  });

/**
 * Copies into `db` all that `owner` has in another database of the same layout, in one transaction, and leaves that one
 * as it is. Running it again adds nothing. The register comes too if there is room for it.
 */
export const takeOver = async (db, owner, { path, key }) => {
  await sql`attach ${path} as earlier key ${key}`.execute(db);
  try {
    await copyAll(db, owner, { withCopy: true }).catch(() => copyAll(db, owner, { withCopy: false }));
  } finally {
    await sql`detach earlier`.execute(db);
  }
};
