import { readFileSync } from 'node:fs';

export const VERSION = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url))).version;

// A patch changes no table.
const releaseOf = (version) => version.split('.').slice(0, 2).join('.');

/** How the version that an app gives stands to this server's. Those before 0.3 give none. */
export const compareApp = (version = '0.0') => {
  const order = releaseOf(version).localeCompare(releaseOf(VERSION), 'en', { numeric: true });
  return { isOutdated: order < 0, isSameRelease: order === 0 };
};
