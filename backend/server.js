import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';

/** Serves a site until `stop`, which lets running requests finish and closes the database. */
export const startServer = async (site, handler = createApp(site)) => {
  const { port, host } = site.config;
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  const stop = async () => {
    const deadline = setTimeout(() => server.closeAllConnections(), 2000);
    await once(server.close(), 'close');
    clearTimeout(deadline);
    await site.close();
  };
  return { server, url: `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`, stop };
};
