import { openSite } from '../../config/site.js';
import { startServer } from '../../server.js';

export default async (config) => {
  const site = await openSite(config);
  const { url, stop } = await startServer(site);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  console.log(`Sanara is at ${url}, with its data in ${site.dataDir}`);
};
