// A worker that answers once nothing holds the database's files. Only a worker may ask.
const PAUSE = 50;
const MOST_TRIES = 200;
// The second is Safari's.
const HELD_FILE_ERRORS = ['NoModificationAllowedError', 'InvalidStateError'];

const openEach = async (folder) => {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') await openEach(entry);
    else (await entry.createSyncAccessHandle()).close();
  }
};

const check = async (tries) => {
  try {
    await openEach(await navigator.storage.getDirectory());
  } catch (error) {
    // Any other fault is SQLite's to meet and report.
    if (HELD_FILE_ERRORS.includes(error.name) && tries < MOST_TRIES) return setTimeout(check, PAUSE, tries + 1);
  }
  self.postMessage(null);
  self.close();
};

check(1);
