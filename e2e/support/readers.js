import { DESK, PHONE } from './fixtures.js';

/** The two ends of Sanara's range: a phone in Arabic and a small desk in French. */
export const READERS = [
  { language: 'ar', browser: { locale: 'ar-MR', viewport: PHONE } },
  { language: 'fr', browser: { locale: 'fr-FR', viewport: { ...DESK, width: 1024 } } },
];
