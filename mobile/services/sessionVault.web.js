const SESSION = 'sanara.session';
const PRESENCE = 'sanara.presence';

// A shared computer forgets the sign-in when the tab closes.
const storageOf = (session) => (session.sharedComputer ? sessionStorage : localStorage);

export const loadSession = async () => JSON.parse(sessionStorage.getItem(SESSION) ?? localStorage.getItem(SESSION));

/** Leaves only `remains`, which tell other tabs and the next launch how the session ended. A shared computer has none. */
export const forgetSession = async (remains) =>
  remains ? localStorage.setItem(SESSION, JSON.stringify(remains)) : sessionStorage.removeItem(SESSION);

export const storeSession = async (session) => storageOf(session).setItem(SESSION, JSON.stringify(session));

export const loadPresence = async (session) => JSON.parse(storageOf(session).getItem(PRESENCE));

/** Null locks the session. */
export const storePresence = async (presence, session) =>
  presence ? storageOf(session).setItem(PRESENCE, JSON.stringify(presence)) : storageOf(session).removeItem(PRESENCE);

export const loadServerAddress = async () => window.location.origin;

/** A browser always talks to the server that it came from. */
export const storeServerAddress = async () => {};

const locksOrUnlocks = ({ key, oldValue, newValue }) => key === PRESENCE && !(oldValue && newValue);

export const onSessionChangedElsewhere = (listener) =>
  window.addEventListener('storage', (change) => (change.key === SESSION || locksOrUnlocks(change)) && listener());
