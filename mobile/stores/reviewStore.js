import { DECISIONS } from '../services/offline/review/decisions.js';
import { activeRegister } from './activeRegister';
import { notify } from './dialogStore';
import { useLanguage } from './languageStore';
import { useSync } from './syncStore';

const heldIds = () => useSync.getState().held.map(({ id }) => id);

/** Carries out the decision of that `name` for a case under review, and says whether the server has it yet. */
export const decide = async (name, reviewCase, choice) => {
  const heldBefore = new Set(heldIds());
  // The pull that follows a refusal queues again a write that clashed only with its own user's later edits.
  const unlessReleased = (refusal) =>
    (refusal.held && heldIds().every((id) => heldBefore.has(id))) || Promise.reject(refusal);
  const isQueued = await (await activeRegister()).decide(DECISIONS[name](reviewCase, choice)).catch(unlessReleased);
  if (name !== 'discard') notify.success(useLanguage.getState().t(isQueued ? 'review.queued' : 'review.sent'));
};
