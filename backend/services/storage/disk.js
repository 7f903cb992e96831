import { open, rm } from 'node:fs/promises';

export const unlessGone = (error) => {
  if (error.code !== 'ENOENT') throw error;
};

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

// A new name survives a power cut only once its folder is flushed too. Windows cannot flush a folder.
export const flushFolder = async (folder) => {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};
