const SESSION = 'sanara.session';

export const loadSession = async () => JSON.parse(sessionStorage.getItem(SESSION) ?? localStorage.getItem(SESSION));

/** Leaves only `remains`, which tell other tabs and the next launch how the session ended. A shared computer has none. */
export const forgetSession = async (remains) =>
  remains ? localStorage.setItem(SESSION, JSON.stringify(remains)) : sessionStorage.removeItem(SESSION);

/** A shared computer forgets the sign-in when the tab closes. */
export const storeSession = async (session) =>
  (session.sharedComputer ? sessionStorage : localStorage).setItem(SESSION, JSON.stringify(session));

export const loadServerAddress = async () => window.location.origin;

/** A browser always talks to the server that it came from. */
export const storeServerAddress = async () => {};

export const onSessionChangedElsewhere = (listener) =>
  window.addEventListener('storage', ({ key }) => key === SESSION && listener());
