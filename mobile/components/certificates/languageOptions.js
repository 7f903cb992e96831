import { LANGUAGES } from '../../../common/locales/index.js';

export const languageOptions = (t, languages = LANGUAGES) =>
  languages.map((value) => ({ value, label: t(`languageName.${value}`) }));
