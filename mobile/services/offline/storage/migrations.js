import { sql } from 'kysely';
import { COUNT, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from '../../../../common/schema/defineTable.js';
import { createRegisterTables } from '../../../../common/schema/register.js';
import { upgradeQueue } from './queueUpgrade.js';

const owner = required(LINE);

const createFirstTables = async (db) => {
  const define = (name, table) => defineTable(db, 'sqlite', name, table);
  await createRegisterTables(db, 'sqlite');
  await define('copyStates', { columns: { owner, state: required(TEXT) }, key: ['owner'] });
  await define('coveredRows', {
    columns: { entity: required(WORD), rowKey: required(LINE), serverRow: TEXT },
    key: ['entity', 'rowKey'],
  });
  await define('queue', {
    columns: {
      id: required(ID),
      owner,
      position: COUNT,
      state: required(WORD),
      kind: required(WORD),
      input: required(TEXT),
      names: required(TEXT),
      writeKey: required(ID),
      version: required(WORD),
      savedAt: required(INSTANT),
      clock: TEXT,
      untouched: TEXT,
      refusal: TEXT,
      stamp: 'bigint',
      sentAt: INSTANT,
      doubted: COUNT,
    },
    indexes: [
      ['owner', 'state', 'position'],
      ['owner', 'doubted'],
    ],
  });
  await define('versions', {
    columns: {
      id: 'integer',
      owner,
      scope: required(LINE),
      subject: required(ID),
      local: required(WORD),
      base: WORD,
      server: INSTANT,
    },
    indexes: [['scope'], ['local']],
  });
  await define('drafts', { columns: { owner, name: required(LINE), value: required(TEXT) }, key: ['owner', 'name'] });
};

const createLinkTables = async (db) => {
  await defineTable(db, 'sqlite', 'waitingPages', { columns: { id: 'integer', batches: required(TEXT) } });
  await defineTable(db, 'sqlite', 'spareRoom', { columns: { id: 'integer', filler: 'blob' } });
  // These now count the pull under way, and no longer the first download alone.
  await sql`update copyStates set state = json_remove(state, '$.rowsDone', '$.rowsTotal')
    where state ->> 'isComplete'`.execute(db);
};

const createFileTable = (db) =>
  defineTable(db, 'sqlite', 'fileBytes', { columns: { id: required(ID), owner, bytes: required('blob') } });

/**
 * Only ever add to this list, since devices hold unsent work in every released layout.
 * A change to a copied table goes in common/schema/migrations.js.
 */
export const MIGRATIONS = [createFirstTables, createLinkTables, upgradeQueue, createFileTable];
