const LOCK = 'sanara.database';

const untilTabCloses = () => new Promise(() => {});

/**
 * Only one tab can have the database open. Gives `local` if this one may, `plainHttp` where a browser offers none,
 * or `otherTab`, after which `onFreed` is called when that tab closes.
 */
export const claimStorage = (onFreed) =>
  new Promise((resolve) => {
    if (!window.isSecureContext) return resolve('plainHttp');
    navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      resolve(lock ? 'local' : 'otherTab');
      if (lock) return untilTabCloses();
      navigator.locks.request(LOCK, () => {
        onFreed();
        return untilTabCloses();
      });
    });
  });

/** Asks the browser not to clear Sanara's data when it is short of space. */
export const secureStorage = async () => ({ isPersistent: await navigator.storage.persist() });

/** Resolves once the app's own files are stored, so that it reopens with no network. */
export const whenInstalled = () => navigator.serviceWorker.ready;
