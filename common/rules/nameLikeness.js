import { searchKey } from './text.js';

const LINEAGE = new Set([
  'ould',
  'oul',
  'wuld',
  'mint',
  'ment',
  'mt',
  'bint',
  'bent',
  'ben',
  'bin',
  'ibn',
  'ولد',
  'منت',
  'بنت',
  'بن',
  'ابن',
]);
const ARTICLES = new Set(['el', 'al']);
const OPENS_A_NAME = new Set(['abd', 'abdel', 'abdoul', 'abdul', 'عبد', 'n', 'm']);
const SHORT_FORMS = new Map([
  ...['med', 'mhd', 'mohd', 'mhamed'].map((short) => [short, 'mohamed']),
  ...['fatma', 'fatimata', 'fatoumata', 'fatimetou', 'fatimatou'].map((form) => [form, 'fatima']),
  ['فاطمتو', 'فاطمه'],
]);

// French and English spellings of one sound: Ousmane and Usman, Diallo and Jallo, Cheikh and Sheikh.
const LATIN_SOUNDS = [
  [/(.)\1+/g, '$1'],
  [/[cs]h/g, 'š'],
  [/kh/g, 'x'],
  [/gh|gu(?=[ei])/g, 'g'],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/d[jy]|di(?=[aeo])/g, 'j'],
  [/c(?=[ei])/g, 's'],
  [/[cq]/g, 'k'],
  [/ou|o/g, 'u'],
  [/y/g, 'i'],
  [/(...)[eh]$/, '$1'],
  [/e/g, 'a'],
  [/(.)\1+/g, '$1'],
];
const CONSONANTS = Object.fromEntries(
  Object.entries({
    b: 'ب',
    t: 'تط',
    s: 'ثسص',
    j: 'ج',
    h: 'حه',
    x: 'خ',
    d: 'دذضظ',
    r: 'ر',
    z: 'ز',
    š: 'ش',
    g: 'غگ',
    f: 'ف',
    k: 'قك',
    l: 'ل',
    m: 'م',
    n: 'ن',
  }).flatMap(([latin, letters]) => [...letters].map((letter) => [letter, latin])),
);

/** Within one script a word is compared by its `spelling`. Arabic writes few vowels, so across scripts by its `consonants`. */
const soundOf = (word) => {
  const isArabic = /[ء-ي]/.test(word);
  const spelling = isArabic
    ? word.replace(/^ال(?=..)/, '').replace(/ا$/, 'ه')
    : LATIN_SOUNDS.reduce((text, [from, to]) => text.replace(from, to), word);
  const letters = isArabic
    ? [...spelling].map((letter) => CONSONANTS[letter] ?? '').join('')
    : spelling.replace(/[aiuw]/g, '');
  return { isArabic, spelling, consonants: letters.replace(/(.)\1+/g, '$1').replace(/(.)h$/, '$1') };
};

const remembering = (compute) => {
  const known = new Map();
  return (word) => known.get(word) ?? known.set(word, compute(word)).get(word);
};

/** Gives `parseName(fullName)`. A register's names are made of few words, so it works each out once. */
export const nameParser = () => {
  const fold = remembering(searchKey);
  const hear = remembering((word) => soundOf(SHORT_FORMS.get(word) ?? word));
  return (fullName) => {
    // "O/" and "M/" stand for Ould and Mint.
    const typed = fullName
      .replace(/(^|\s)(o|mt?)\s?\//gi, ' ould ')
      .split(/[\s.,،-]+/)
      .map(fold);
    const words = [];
    for (const word of typed.filter((part) => part && !LINEAGE.has(part) && !ARTICLES.has(part))) {
      words.push(OPENS_A_NAME.has(words.at(-1)) ? words.pop() + word : word);
    }
    return { words: words.map(hear), hasLineage: typed.some((part) => LINEAGE.has(part)) };
  };
};

const soundAlike = (first, second) =>
  first.isArabic === second.isArabic ? first.spelling === second.spelling : first.consonants === second.consonants;

/** Whether two parsed names can be one person's: the same words in any order, give or take a father's name. */
export const namesAlike = (first, second) => {
  const [shorter, longer] =
    first.words.length <= second.words.length ? [first.words, second.words] : [second.words, first.words];
  if (shorter.length < Math.min(2, longer.length || 1)) return false;
  // Ahmed Ould Mohamed is not Mohamed Ould Ahmed.
  if ((first.hasLineage || second.hasLineage) && !soundAlike(shorter[0], longer[0])) return false;

  const unmatched = [...longer];
  for (const word of shorter) {
    const at = unmatched.findIndex((other) => soundAlike(word, other));
    if (at < 0) return false;
    unmatched.splice(at, 1);
  }
  // Oumar Amadou Sow is the son of Amadou Sow.
  return unmatched[0] !== longer[0];
};
