import { create } from 'zustand';
import { formatter } from '../../common/locales/format.js';
import { isRightToLeft, translator } from '../../common/locales/index.js';
import { loadLanguage, saveLanguage } from '../services/language';

// Most texts take no values, and a screen asks for dozens each time that it renders.
const remembering = (t) => {
  const texts = {};
  return (key, values) => (values ? t(key, values) : (texts[key] ??= t(key)));
};

const stateFor = (language) => ({
  language,
  t: remembering(translator(language)),
  isRtl: isRightToLeft(language),
  format: formatter(language),
});

/** Gives `{ t, language, isRtl, format }`. Outside React, call `useLanguage.getState()`. */
export const useLanguage = create(() => stateFor('en'));

export const restoreLanguage = async () => useLanguage.setState(stateFor(await loadLanguage()));

/** Saves first, since a phone reloads as soon as the direction changes. */
export const setLanguage = async (language) => {
  await saveLanguage(language);
  useLanguage.setState(stateFor(language));
};

/** An error's `code` and `values` as a sentence in the user's language. */
export const describeError = (error) => {
  const { t } = useLanguage.getState();
  return t(`errors.${error?.code}`, { ...error?.values, defaultValue: t('shell.unexpected') });
};
