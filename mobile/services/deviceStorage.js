import { File, Paths } from 'expo-file-system';

// A phone's storage is the app's own and stays, and the app itself is installed.

export const claimStorage = async () => 'local';

export const askToKeepStorage = async () => ({ isPersistent: true });

export const whenAppIsStored = async () => {};

export const watchInstalling = () => {};

const spareFile = (name) => new File(Paths.document, `${name}.spare`);

/** Files that only take up room. */
export const spareFiles = {
  async hold({ name, bytes }) {
    if (spareFile(name).size !== bytes) spareFile(name).write(new Uint8Array(bytes));
  },
  async release({ name }) {
    if (spareFile(name).exists) spareFile(name).delete();
  },
};

export const watchOtherTabs = () => {};
