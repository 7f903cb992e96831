import { isIP } from 'node:net';
import path from 'node:path';
import envPaths from 'env-paths';
import { OperatorError } from './faults.js';

const LOG_LEVELS = ['error', 'warn', 'info', 'http'];
const ADDRESS_BITS = { 4: 32, 6: 128 };

const refuse = (env, name, expected) => {
  throw new OperatorError(`${name} must be ${expected}, not "${env[name]}".`);
};

const wholeNumber = (env, name, fallback, most) => {
  const text = env[name] || String(fallback);
  return /^\d+$/.test(text) && Number(text) <= most ? Number(text) : refuse(env, name, `a number from 0 to ${most}`);
};

const folder = (env, name, fallback) => {
  const resolved = path.resolve(env[name] || fallback);
  if (resolved.split(path.sep).includes('node_modules')) {
    refuse(env, name, 'a folder outside node_modules, which an upgrade erases');
  }
  return resolved;
};

// The message never quotes this one, since it holds a password.
const databaseUrl = ({ DATABASE_URL: url }) => {
  if (url && !(URL.canParse(url) && /^(mysql|mariadb):\/\/.+\/.+/.test(url) && !/%(?![0-9a-f]{2})/i.test(url))) {
    throw new OperatorError(
      'DATABASE_URL must look like mysql://user:password@host:3306/database, with any sign in the password percent-encoded.',
    );
  }
  return url || undefined;
};

const isProxy = (text) => {
  const [, address, bits = 1] = text.match(/^(.*?)(?:\/(\d+))?$/s);
  return text === 'loopback' || (bits > 0 && bits <= ADDRESS_BITS[isIP(address)]);
};

// There is no way to trust everyone: a caller could then name any address, and escape the sign-in limits.
const trustedProxies = (env) => {
  if (env.TRUST_PROXY === 'none') return [];
  const proxies = (env.TRUST_PROXY || 'loopback').split(',').map((text) => text.trim());
  return proxies.every(isProxy)
    ? proxies
    : refuse(env, 'TRUST_PROXY', 'loopback, none or the addresses of your proxies');
};

const logLevel = (env) => {
  const level = env.LOG_LEVEL || 'http';
  return LOG_LEVELS.includes(level) ? level : refuse(env, 'LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`);
};

export const readConfig = (env) => {
  const dataDir = folder(env, 'SANARA_DATA', envPaths('sanara', { suffix: '' }).data);
  return {
    port: wholeNumber(env, 'PORT', 4000, 65535),
    host: env.HOST || '127.0.0.1',
    dataDir,
    databaseUrl: databaseUrl(env),
    databaseCa: env.DATABASE_CA || undefined,
    trustProxy: trustedProxies(env),
    logLevel: logLevel(env),
    snapshotDir: folder(env, 'SNAPSHOT_DIR', path.join(dataDir, 'snapshots')),
    backupKey: env.SANARA_BACKUP_KEY || undefined,
    snapshotsKept: wholeNumber(env, 'SNAPSHOTS_KEPT', 7, 365),
    snapshotReserveMb: wholeNumber(env, 'SNAPSHOT_RESERVE_MB', 1024, 1_000_000_000),
  };
};
