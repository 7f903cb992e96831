import { sql } from 'kysely';
import { matching } from '../../../../common/queries/conditions.js';
import { findRows } from '../../../../common/queries/rows.js';

export const listDrafts = async ({ db, owner }, match) =>
  (await findRows(db, 'drafts', { owner, ...match })).map(({ name, value }) => ({ name, value: JSON.parse(value) }));

export const loadDraft = async (tx, name) => (await listDrafts(tx, { name }))[0]?.value;

export const keepDraft = ({ db, owner }, name, value) =>
  db
    .replaceInto('drafts')
    .values({ owner, name, value: JSON.stringify(value) })
    .execute();

export const dropDraft = ({ db, owner }, name) => db.deleteFrom('drafts').where(matching({ owner, name })).execute();

/** An app killed while a form waited for the server leaves both a new record and its draft. */
export const dropSavedDrafts = ({ db }) =>
  sql`delete from drafts where value ->> 'newId' in (select write ->> '$.input.id' from queue)`.execute(db);
