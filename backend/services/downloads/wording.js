import { formatter } from '../../../common/locales/format.js';
import { translator } from '../../../common/locales/index.js';

/** What a file needs in order to be written in one language. */
export const wordingOf = (language) => ({ language, t: translator(language), format: formatter(language) });
