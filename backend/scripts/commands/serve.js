import { openSite } from '../../config/site.js';
import { startServer } from '../../server.js';
import { setupLink } from '../../services/accounts/setup.js';
import { startReaders } from '../../services/readers/pool.js';
import { startUpkeep } from '../../services/storage/upkeep.js';
import { checkIfNew } from '../existingSite.js';

export default async (config) => {
  // A log that cannot be written, as on a full disk, must not stop the server.
  process.stdout.on('error', () => {});
  await checkIfNew(config);
  const site = await openSite(config);
  const { url, stop } = await startServer(site);
  startReaders(1);
  const stopUpkeep = startUpkeep(site);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopUpkeep().then(stop));
  console.log(`Sanara is at ${url}, with its data in ${site.dataDir}`);
  const link = await setupLink(site, url);
  if (link) console.log(`To create the first administrator, open this link, which works once:\n${link}`);
};
