import { existsSync } from 'node:fs';
import { OperatorError } from '../../config/faults.js';
import { adoptKey, currentKey, keyToShow } from '../../services/backups/recoveryKey.js';
import { writeWholeFile } from '../../services/backups/wholeFiles.js';
import { archiveChunks } from '../../services/backups/writeArchive.js';
import { describeArchive, reportFaultyFiles } from '../describeArchive.js';
import { withExistingSite } from '../existingSite.js';
import { askSecret, isAtTerminal } from '../terminal.js';

const handOverKey = async (site) => {
  const key = await keyToShow(site);
  console.log(
    `Backups are about to be encrypted. If this machine is lost, only this recovery key opens them:\n\n${key}\n`,
  );
  console.log('Print it or write it down, and lock it away, apart from the backups.');
  await askSecret(
    'Once it is stored, type its last 6 characters:',
    (typed) => typed.trim().toUpperCase() === key.slice(-6) || 'The key does not end with these.',
  );
  await adoptKey(site, key);
};

export default async (config, file, { force }) => {
  if (existsSync(file) && !force) throw new OperatorError(`${file} already exists; add --force to replace it.`);
  await withExistingSite(config, async (site) => {
    if (isAtTerminal() && !(await currentKey(site))) await handOverKey(site);
    let header;
    await writeWholeFile(file, archiveChunks(site, { onHeader: (written) => (header = written) }));
    console.log(`${file} holds ${describeArchive(header)}.`);
    console.log(
      header.recoveryKey
        ? 'It is encrypted; on another machine it needs the recovery key.'
        : 'It is not encrypted, since nobody holds the recovery key yet; "sanara backup-key" prints it.',
    );
    await reportFaultyFiles(header, (table) => [site.reader.selectFrom(table).selectAll().execute()]);
  });
};
