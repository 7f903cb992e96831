import { DECISIONS } from '../services/offline/review/decisions.js';
import { activeRegister } from './activeRegister';
import { notify } from './dialogStore';
import { useLanguage } from './languageStore';

/** Carries out the decision of that `name` for a case under review, and says whether the server has it yet. */
export const decide = async (name, reviewCase, choice) => {
  const isQueued = await (await activeRegister()).decide(DECISIONS[name](reviewCase, choice));
  if (name !== 'discard') notify.success(useLanguage.getState().t(isQueued ? 'review.queued' : 'review.sent'));
};
