import { DEFAULT_SETTINGS } from '../../common/rules/settings.js';
import { isAway } from './offline/keys/presence.js';
import { ignore } from './offline/tasks.js';
import { loadPresence, storePresence } from './sessionVault';

// When the user was last seen. It is stored for other tabs and the next launch, and kept here in case storage is full.
let seenHere = null;
let minutes = null;

/** With `asStored`, a lock by another tab counts too. */
export const isPresent = async (session, { asStored = false } = {}) => {
  const stored = await loadPresence(session);
  minutes ??= stored?.minutes;
  return [stored, !asStored && seenHere].some((presence) => !isAway(presence, Date.now()));
};

/** `lockMinutes` is the site's setting, once that has been read. */
export const notePresence = (session, lockMinutes = minutes) => {
  minutes = lockMinutes;
  seenHere = { seenAt: Date.now(), minutes: minutes ?? DEFAULT_SETTINGS.lockMinutes };
  return storePresence(seenHere, session).catch(ignore);
};

export const forgetPresence = (session) => {
  seenHere = null;
  return storePresence(null, session).catch(ignore);
};
