import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, openSync, unlinkSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';
import { OperatorError } from '../../config/faults.js';
import { decrypt, ENCRYPTED_START } from './encryption.js';

export class WrongKey extends OperatorError {
  constructor(file) {
    super(`This recovery key does not open ${file}: it is the wrong key, or the start of the file is damaged.`);
  }
}

const isEncrypted = async (file) =>
  (await text(createReadStream(file, { end: ENCRYPTED_START.length - 1 }))) === ENCRYPTED_START;

const zipInMemory = async (plain) => yauzl.fromBufferPromise(await buffer(plain));

// The file has no name, so that not even a kill leaves the register readable on the disk.
const zipOnDisk = async (plain, folder) => {
  const madeFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = path.join(folder, randomUUID());
  const fd = openSync(name, 'wx+', 0o600);
  unlinkSync(name);
  // An archive that is then refused must leave no data folder behind.
  if (madeFolder) await rm(madeFolder, { recursive: true });
  await pipeline(plain, createWriteStream(null, { fd, autoClose: false }));
  return yauzl.fromFdPromise(fd, { autoClose: false });
};

const openUnder = async (file, key, scratchDir) => {
  const source = createReadStream(file, { highWaterMark: 256 * 1024 });
  try {
    const plain = await decrypt(ReadableStream.from(source), key).catch((error) =>
      error.syscall ? Promise.reject(error) : null,
    );
    return plain && { key, zip: await (scratchDir ? zipOnDisk(plain, scratchDir) : zipInMemory(plain)) };
  } finally {
    source.destroy();
  }
};

/**
 * Gives `{ zip, key }`. An encrypted file is opened with one of `keys`, or else with what `askKey()` gives, and
 * decrypted whole: into `scratchDir`, or without one into memory.
 */
export const openZip = async (file, { keys = [], askKey, scratchDir }) => {
  if (!(await isEncrypted(file))) return { zip: await yauzl.openPromise(file, { autoClose: false }) };
  for (const key of keys) {
    const opened = await openUnder(file, key, scratchDir);
    if (opened) return opened;
  }
  if (!askKey) throw new WrongKey(file);
  return openZip(file, { keys: [await askKey()], scratchDir });
};
