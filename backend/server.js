import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { listeningFault } from './config/faults.js';
import { requestLogger } from './config/logger.js';

const TIMEOUTS = {
  // Enough for a 10 MB document over 2G.
  requestTimeout: 30 * 60_000,
  // Longer than a proxy keeps a connection, or it would now and then send a request down one that is closing.
  keepAliveTimeout: 125_000,
};
const STALLED_AFTER_MS = 5 * 60_000;

/** Serves a site until `stop`, which lets running requests finish and closes the database. */
export const startServer = async (site, handler = createApp(site)) => {
  const { port, host } = site.config;
  const server = createServer(TIMEOUTS).on('request', requestLogger(site.log)).on('request', handler);
  await once(server.setTimeout(STALLED_AFTER_MS).listen(port, host), 'listening').catch((error) => {
    throw listeningFault(error, site.config);
  });
  const stop = async () => {
    const deadline = setTimeout(() => server.closeAllConnections(), 2000);
    await once(server.close(), 'close');
    clearTimeout(deadline);
    await site.close();
  };
  return { server, url: `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`, stop };
};
