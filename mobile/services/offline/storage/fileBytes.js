import { sql } from 'kysely';
import { matching } from '../../../../common/queries/conditions.js';
import { findRow } from '../../../../common/queries/rows.js';

// Files are kept in the database, so that they are saved with their write and encrypted with the rest.

export const storeBytes = ({ db, owner }, id, bytes) =>
  db.replaceInto('fileBytes').values({ owner, id, bytes }).execute();

export const loadBytes = async ({ db, owner }, id) => (await findRow(db, 'fileBytes', { owner, id }))?.bytes;

export const takeBytes = async ({ db, owner }, id) =>
  (await db.deleteFrom('fileBytes').where(matching({ owner, id })).returning('bytes').execute())[0]?.bytes;

export const dropUnusedBytes = (db) =>
  sql`delete from fileBytes where id not in (select coalesce(write ->> '$.input.id', '') from queue)`.execute(db);

/** The room that deleted rows have left in the database, whose file never shrinks. */
export const countReusableBytes = async (db) =>
  (await sql`select freelist_count * page_size as bytes from pragma_freelist_count, pragma_page_size`.execute(db))
    .rows[0].bytes;
