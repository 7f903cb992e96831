import { createHmac } from 'node:crypto';

/** Stands for `parts` wherever they must not be stored or compared as they are. The same on all of a site's backends. */
export const digestOf = (site, ...parts) =>
  createHmac('sha256', site.tokenKey).update(JSON.stringify(parts)).digest('hex');
