import { isRightToLeft } from '../../common/locales/index.js';

/** A browser turns round at once, so there is never a path to return to. */
export const applyDirection = async (language) => {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
  return null;
};
