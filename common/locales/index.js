import { I18n, useMakePlural as pluralizerFrom } from 'i18n-js';
import { ar as arabicPlural, en as englishPlural, fr as frenchPlural } from 'make-plural/cardinals';
import ar from './ar/index.js';
import { isolate } from './direction.js';
import en from './en/index.js';
import fr from './fr/index.js';

export const LANGUAGES = ['ar', 'fr', 'en'];

const FEATURE_TEXTS = { ar, fr, en };
// Hermes has no Intl.PluralRules.
const PLURAL_RULES = { ar: arabicPlural, fr: frenchPlural, en: englishPlural };

export const i18n = new I18n();

// Only once a text is asked for: a launch needs one language, and merging each takes a slow phone a moment.
const load = (language) => {
  if (language in i18n.translations) return;
  for (const texts of FEATURE_TEXTS[language]) i18n.store({ [language]: texts });
  const formsFor = pluralizerFrom({ pluralizer: PLURAL_RULES[language] });
  // French has a form for whole millions, which no text gives.
  i18n.pluralization.register(language, (_i18n, count) => [...formsFor(i18n, count), 'other']);
};

export { isRightToLeft } from './direction.js';

const isolateAll = ({ defaultValue, ...values }, language) => ({
  defaultValue,
  ...Object.fromEntries(Object.entries(values).map(([name, value]) => [name, isolate(value, language)])),
});

/** Gives `t(key, values)` for one language. A `count` picks the plural form, and each value keeps its own direction. */
export const translator = (language) => (key, values) => {
  const locale = LANGUAGES.includes(language) ? language : 'en';
  load(locale);
  return i18n.t(key, { ...(values && isolateAll(values, locale)), locale });
};
