const KEY_LENGTH = 250;
// Control characters, direction marks and halves of broken characters: pasted text is full of them.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
// Most text is plain letters between single spaces, and is spared the cleaning.
const MAY_BE_UNCLEAN = /[^ -~À-ÿء-ي]|^ | $| {2}/;
const ACCENTS_AND_VOWEL_MARKS = /[\u0300-\u036f\u064b-\u0652\u0670\u0640]/g;
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
const NOT_SEARCHED = /[^\p{Ll}\p{Lo}\p{Nd}]|ء/gu;
const SAME_LETTERS = {
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ٱ: 'ا',
  œ: 'oe',
  æ: 'ae',
  ɓ: 'b',
  ɗ: 'd',
  ƴ: 'y',
  ŋ: 'n',
  ɲ: 'n',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTERS).join('')}]`, 'g');

// Folding can lengthen text, and keys are indexed columns of a fixed width.
const fitKey = (key) => (key.length > KEY_LENGTH ? [...key].slice(0, KEY_LENGTH).join('') : key);

export const latinDigits = (text) =>
  text.search(ARABIC_DIGITS) < 0 ? text : text.replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);

export const cleanLine = (text) =>
  MAY_BE_UNCLEAN.test(text) ? text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim() : text;

export const cleanLines = (text) => text.split('\n').map(cleanLine).join('\n').trim();

export const cleanNationalId = (text) =>
  latinDigits(cleanLine(text))
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .toUpperCase();

export const cleanPhone = (text) => cleanNationalId(text).replace(/^\+/, '');

/** Equal for names that differ only in case, accents or spacing. */
export const uniqueKey = (text) =>
  fitKey(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENTS_AND_VOWEL_MARKS, '')
      .replace(/[’‘ʼ`]/g, "'")
      .replace(/\s/g, ''),
  );

/** Folds further than `uniqueKey`: punctuation, hamza forms, ة/ه and ى/ي. Without spaces, عبدالله is عبد الله. */
export const searchKey = (text) =>
  fitKey(
    latinDigits(text.normalize('NFKD').toLowerCase())
      .replace(NOT_SEARCHED, '')
      .replace(VARIANT_LETTERS, (letter) => SAME_LETTERS[letter]),
  );

/** The folded words of a name or a search. */
export const searchWords = (search) =>
  search
    .split(/[\s,،-]+/)
    .map(searchKey)
    .filter(Boolean);

/** What a name is searched and sorted by, and what a `nameKey` column holds. */
export const nameKeyOf = (name) => fitKey(searchWords(name).join(' '));

/** Makes one key of several. No search runs on from one of them into the next. */
export const joinKeys = (keys) => keys.join(' / ');

export const nameKeyOfAll = (texts) => joinKeys(texts.map(nameKeyOf));

/** Each way in which a searched word may start as a whole word of a key and run on, as عبدالله does in عبد الله. */
export const splitsOf = (word) => {
  const letters = [...word];
  return letters.slice(1).map((next, index) => ` ${letters.slice(0, index + 1).join('')} ${next}`);
};

/**
 * Whether a key holds each searched word, in any order: within one of its words, or running on from the start of one.
 * So "Awa" does not find "Binta Wade". `hasWords` asks the same in SQL.
 */
export const holdsWords = (key, words) =>
  words.every(
    (word) =>
      key.includes(word) ||
      (key.replace(/ /g, '').includes(word) && splitsOf(word).some((split) => ` ${key}`.includes(split))),
  );
