import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OperatorError } from '../../config/faults.js';
import { openSite } from '../../config/site.js';
import { checkArchive, withArchive } from '../../services/backups/readArchive.js';
import { parseKey, readKeys } from '../../services/backups/recoveryKey.js';
import { restoreArchive } from '../../services/backups/restore.js';
import { describeArchive, reportFaultyFiles } from '../describeArchive.js';
import { describePlace } from '../existingSite.js';
import { askSecret, isAtTerminal } from '../terminal.js';

const MISTYPED = 'is mistyped or incomplete; a recovery key has 58 characters after AGE-SECRET-KEY-1.';
const KEY_REPLACED =
  'From now on, backups need the recovery key of this archive, not the one that this site had; keep both pages.';

const askKey = async (file) => {
  if (!isAtTerminal()) throw new OperatorError(`${file} is encrypted; put its recovery key in SANARA_BACKUP_KEY.`);
  const isSound = async (typed) => Boolean(await parseKey(typed)) || `This ${MISTYPED}`;
  return parseKey(await askSecret('Recovery key:', isSound));
};

const keysFor = async (config, file) => {
  if (config.backupKey) {
    const key = await parseKey(config.backupKey);
    if (!key) throw new OperatorError(`SANARA_BACKUP_KEY ${MISTYPED}`);
    return { keys: [key] };
  }
  // A snapshot may be restored into a new folder from the damaged one that holds it, and its key.
  const keysBeside = await readKeys({ dataDir: path.resolve(file, '../..') }).catch(() => []);
  return { keys: [...(await readKeys(config)), ...keysBeside], askKey: () => askKey(file) };
};

export default async (config, file, { force, check }) => {
  const restore = async (archive) => {
    const damagedFiles = await checkArchive(archive);
    if (check) {
      console.log(`${file} is whole, and holds ${describeArchive(archive.header)}.`);
    } else {
      const [formerKey] = await readKeys(config);
      const site = await openSite(config);
      await restoreArchive(site, archive, { replace: force }).finally(site.close);
      console.log(
        `Restored ${describeArchive(archive.header)} into ${describePlace(config)}. Everyone must sign in again.`,
      );
      if (formerKey && archive.recoveryKey && formerKey !== archive.recoveryKey) console.log(KEY_REPLACED);
    }
    await reportFaultyFiles({ ...archive.header, damagedFiles }, archive.batchesOf);
  };
  const scratchDir = check && !existsSync(config.dataDir) ? tmpdir() : config.dataDir;
  await withArchive(file, restore, { ...(await keysFor(config, file)), scratchDir });
};
