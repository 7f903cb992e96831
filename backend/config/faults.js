import { createRequire } from 'node:module';

/** A fault that whoever runs the server can put right. Its message is one plain sentence, shown without a stack. */
export class OperatorError extends Error {}

// SQLite reports a full disk as an I/O error when it is its shared-memory file that cannot grow.
export const DISK_FULL = [
  ...['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE'],
  ...['ER_DISK_FULL', 'ER_RECORD_FILE_FULL'],
];

const FILE_FAULTS = {
  EACCES: 'this user lacks the permission',
  EPERM: 'this user or this kind of disk does not allow it',
  EROFS: 'its disk is read-only',
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'a file is in the place of a folder',
  EEXIST: 'a file is in the place of a folder',
  EISDIR: 'it is a folder',
};

export const isFileFault = (error) => Boolean(error.path) && error.code in FILE_FAULTS;

// MySQL asks an unknown account to sign in by a method chosen at random, which may be one that it has not loaded.
const ACCOUNT_REFUSED =
  /ACCESS_DENIED|PLUGIN_IS_NOT_LOADED|AUTH_MODE|AUTH_SWITCH|ACCOUNT_HAS_BEEN_LOCKED|MUST_CHANGE_PASSWORD|HOST_NOT_PRIVILEGED/;

const mysqlFault = ({ code, fatal }, { databaseUrl }) => {
  const { host, pathname } = new URL(databaseUrl);
  if (code === 'ER_BAD_DB_ERROR')
    return `The server at ${host} has no database "${pathname.slice(1)}"; create it first.`;
  if (ACCOUNT_REFUSED.test(code))
    return `The database at ${host} refused the account in DATABASE_URL; check its name, password and rights.`;
  if (['PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED', 'ER_SECURE_TRANSPORT_REQUIRED'].includes(code))
    return `The database at ${host} needs TLS; set DATABASE_CA to a copy of its ca.pem.`;
  if (/^HANDSHAKE_.*SSL/.test(code))
    return `The database at ${host} offers no TLS, or a certificate that is not trusted; check DATABASE_CA.`;
  if (fatal) return `The database at ${host} cannot be reached (${code}); check that it runs, and DATABASE_URL.`;
};

const installFolder = () =>
  createRequire(import.meta.url)
    .resolve('better-sqlite3')
    .replace(/.node_modules.better-sqlite3.*/, '');

const sqliteFault = ({ code }, { dataDir }) => {
  if (code === 'ERR_DLOPEN_FAILED')
    return `SQLite was built for another version of Node; run "npm rebuild better-sqlite3" in ${installFolder()}, as that folder's owner.`;
  if (/^SQLITE_(CANTOPEN|READONLY)/.test(code))
    return `The database in ${dataDir} cannot be written; check who owns that folder and its files.`;
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(code))
    return `The database in ${dataDir} is damaged; set SANARA_DATA to a new folder, and restore a backup there.`;
  if (/^SQLITE_BUSY/.test(code))
    return `Another program is holding the database in ${dataDir}; try again once it ends.`;
};

/** One plain sentence for a fault of the machine or the settings, and nothing for a fault of the program. */
export const explainFault = (error, config) => {
  if (error instanceof OperatorError) return error.message;
  if (DISK_FULL.includes(error.code)) return 'The disk is full; free some space, then try again.';
  if (isFileFault(error)) return `Sanara cannot use ${error.path}: ${FILE_FAULTS[error.code]}.`;
  return config && (config.databaseUrl ? mysqlFault : sqliteFault)(error, config);
};

export const listeningFault = ({ code }, { host, port }) => {
  if (code === 'EADDRINUSE')
    return new OperatorError(`Port ${port} is already in use; stop the program that has it, or set PORT to another.`);
  if (code === 'EACCES') return new OperatorError(`This user may not open port ${port}; set PORT to 1024 or more.`);
  return new OperatorError(`HOST must be an address of this machine, such as 127.0.0.1 or 0.0.0.0, not "${host}".`);
};
