import { randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { access, constants, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { flushFolder } from '../storage/disk.js';

// The file is opened only once it is read, so an abandoned download leaves none open.
export async function* fileChunks(file) {
  yield* createReadStream(file, { highWaterMark: 256 * 1024 });
}

export const isUnfinished = (name) => /\.[0-9a-f]{8}\.unfinished$/.test(name);

/** Writes what the `stages` of a pipeline give. The file gets its name only once all of it is on disk. */
export const writeWholeFile = async (file, ...stages) => {
  await access(path.dirname(file), constants.W_OK);
  const unfinished = `${file}.${randomBytes(4).toString('hex')}.unfinished`;
  const output = createWriteStream(unfinished, { mode: 0o600, flush: true });
  const closed = new Promise((resolve) => output.once('close', resolve));
  try {
    await pipeline(...stages, output);
    await rename(unfinished, file);
  } catch (error) {
    output.destroy();
    await closed;
    await rm(unfinished, { force: true });
    throw error;
  }
  await flushFolder(path.dirname(file));
};
