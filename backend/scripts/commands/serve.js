import { openSite } from '../../config/site.js';
import { startServer } from '../../server.js';
import { setupLink } from '../../services/accounts/setup.js';

export default async (config) => {
  const site = await openSite(config);
  const { url, stop } = await startServer(site);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  console.log(`Sanara is at ${url}, with its data in ${site.dataDir}`);
  const link = await setupLink(site, url);
  if (link) console.log(`To create the first administrator, open this link, which works once:\n${link}`);
};
