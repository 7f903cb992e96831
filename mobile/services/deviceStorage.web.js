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
export const askToKeepStorage = async () => ({ isPersistent: await navigator.storage.persist() });

/** Resolves once the app's own files are stored, so that it reopens with no network. */
export const whenAppIsStored = () => navigator.serviceWorker.ready;

/** Tells `onChange` whether this storage `expiresUnlessInstalled`, and gives it `install` while the browser offers that. */
export const watchInstalling = (onChange) => {
  // Apple's engine, which every browser on an iPhone uses, erases a tab's storage after seven days without a visit.
  const isInstalled = window.matchMedia('(display-mode: standalone)').matches;
  onChange({ expiresUnlessInstalled: navigator.vendor.startsWith('Apple') && !isInstalled });

  const withdraw = () => onChange({ install: null });
  window.addEventListener('beforeinstallprompt', (offer) =>
    onChange({ install: () => offer.prompt().finally(withdraw) }),
  );
  window.addEventListener('appinstalled', () => askToKeepStorage().then(onChange).finally(withdraw));
};

const SPARE_CACHE = 'sanara.spare';
const NOISE_BYTES = 65_536;

/** Files that only take up room. They hold noise, since a browser may compress what it stores. */
export const spareFiles = {
  async hold({ name, bytes }) {
    const cache = await caches.open(SPARE_CACHE);
    if ((await cache.keys(`/${name}`)).length > 0) return;
    const noise = crypto.getRandomValues(new Uint8Array(NOISE_BYTES));
    await cache.put(`/${name}`, new Response(new Blob(Array(bytes / NOISE_BYTES).fill(noise))));
  },
  release: async ({ name }) => (await caches.open(SPARE_CACHE)).delete(`/${name}`),
};

/** Calls `listener` when another tab changes async-storage. Gives the function that stops that. */
export const watchOtherTabs = (listener) => {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
