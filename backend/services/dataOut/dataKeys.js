import { createHash, randomBytes } from 'node:crypto';
import { findRow, pageOf } from '../../../common/queries/rows.js';
import { dataKeySchema } from '../../../common/rules/dataOut.js';
import { validate } from '../../../common/rules/fields.js';
import { found, Refusal, requireVersion } from '../../../common/rules/refusal.js';
import { requireExisting } from '../../../common/writes/checks.js';
import { claimId } from '../writes/tombstones.js';

const KEY_PREFIX = 'sanara_';

export const newDataKey = () => KEY_PREFIX + randomBytes(24).toString('hex');

export const isDataKey = (secret) => secret.startsWith(KEY_PREFIX);

// Not under the site's secret, which a restore on another machine replaces. A random key needs no slow hash.
const hashOf = (key) => createHash('sha256').update(key).digest('hex');

const present = ({ keyHash, revokedAt, stamp, ...row }) => ({
  ...row,
  withNames: Boolean(row.withNames),
  regionIds: JSON.parse(row.regionIds),
});

const requireLive = async (db, id) => found(await findRow(db, 'dataKeys', { id, revokedAt: null }));

export const getDataKey = async (db, { id }) => present(await requireLive(db, id));

export const listDataKeys = (db, paging) =>
  pageOf(db.selectFrom('dataKeys').where('revokedAt', 'is', null), paging, async (page) =>
    (await page.selectAll().orderBy('createdAt', 'desc').orderBy('id').execute()).map(present),
  );

const checkedColumns = async (db, input) => {
  const { name, withNames, projectId, regionIds } = validate(dataKeySchema, input);
  await requireExisting(db, 'projects', 'projectId', projectId);
  await requireExisting(db, 'regions', 'regionIds', regionIds);
  return { name, withNames: Number(withNames), projectId, regionIds: JSON.stringify(regionIds) };
};

/** Only the hash of `key` is stored, and the answer doesn't hold it, since answers are stored too. */
export const insertDataKey = async (tx, input, key) => {
  const columns = await checkedColumns(tx.db, input);
  const id = await claimId(tx, 'dataKeys', input);
  await tx.insert('dataKeys', [{ id, ...columns, keyHash: hashOf(key), createdAt: tx.now, updatedAt: tx.now }]);
  return getDataKey(tx.db, { id });
};

export const updateDataKey = async (tx, id, input) => {
  const stored = await requireLive(tx.db, id);
  requireVersion(present(stored), input.updatedAt);
  await tx.update('dataKeys', stored, await checkedColumns(tx.db, { ...present(stored), ...input }));
  return getDataKey(tx.db, { id });
};

/** Its row stays, so that restoring an older backup can't bring the key back. */
export const revokeDataKey = async (tx, id) => {
  const { name } = await requireLive(tx.db, id);
  await tx.derive('dataKeys', { id }, { revokedAt: tx.now });
  tx.note('revoke', 'dataKeys', { rowKey: id, values: { name } });
};

export const findDataKey = async (db, key) => {
  const row = await findRow(db, 'dataKeys', { keyHash: hashOf(key), revokedAt: null });
  if (!row) throw new Refusal(401, 'data_key_unknown');
  return present(row);
};

export const noteUse = (tx, id) => tx.derive('dataKeys', { id }, { lastUsedAt: tx.now });
