import { translator } from '../locales/index.js';

export const UNDERTAKING_SETTINGS = { ar: 'undertakingAr', fr: 'undertakingFr', en: 'undertakingEn' };
export const MAX_UNDERTAKING_LINES = 60;

// Saved texts hold these words, so they are not in the locales, where a rewording would break them.
export const PLACEHOLDERS = {
  fullName: { en: 'name', fr: 'nom', ar: 'الاسم' },
  birthDate: { en: 'birth', fr: 'naissance', ar: 'الميلاد' },
  nationalId: { en: 'national id', fr: 'numéro national', ar: 'الرقم الوطني' },
  village: { en: 'village', fr: 'village', ar: 'القرية' },
  title: { en: 'course', fr: 'formation', ar: 'الدورة' },
  place: { en: 'place', fr: 'lieu', ar: 'المكان' },
  startDate: { en: 'start', fr: 'début', ar: 'البداية' },
  endDate: { en: 'end', fr: 'fin', ar: 'النهاية' },
  organisationName: { en: 'organisation', fr: 'organisation', ar: 'المنظمة' },
};

const PLACEHOLDER = /\{([^{}]*)\}/g;

const FIELDS = new Map(
  Object.entries(PLACEHOLDERS).flatMap(([field, words]) => Object.values(words).map((word) => [word, field])),
);

const fieldOf = (word) => FIELDS.get(word.trim().toLowerCase());

/** The administrator's text in that language, or the default one. */
export const undertakingText = (language, settings) =>
  settings?.[UNDERTAKING_SETTINGS[language]] ?? translator(language)('paper.defaultUndertaking');

export const hasKnownPlaceholders = (text) => [...text.matchAll(PLACEHOLDER)].every(([, word]) => fieldOf(word));

/** Each line of the text as a list of parts: `{ words }` to print as they are, or the `{ field }` to fill in. */
export const parseUndertaking = (text) =>
  text
    .split('\n')
    .map((line) =>
      line.split(PLACEHOLDER).map((part, index) => (index % 2 ? { field: fieldOf(part) } : { words: part })),
    );
