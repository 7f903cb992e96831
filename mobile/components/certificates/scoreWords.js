const LEFT_TO_RIGHT_MARK = '\u200E';

/** A score with all its decimals: `format.number` would round a quarter point. */
export const scoreText = (score, language, blank = '–') =>
  score === null ? blank : String(score).replace('.', language === 'fr' ? ',' : '.');

// The mark keeps the sign in front of its number on an Arabic line.
export const gainText = (gain, language) => LEFT_TO_RIGHT_MARK + (gain > 0 ? '+' : '') + scoreText(gain, language);
