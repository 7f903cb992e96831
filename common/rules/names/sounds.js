/*
 * Writes a folded word of either script in one alphabet of sounds.
 *
 *   š sh   x kh   ɣ gh   θ th   ð dh   ʕ the ع or ا that carries a vowel   L the l of an article, often not said
 *   a e i o u   vowels as Latin letters give them, which Arabic may leave out
 *   A I U       long vowels, y and w, which Arabic writes
 *   Y           a final ى, said a but also typed for ي
 */

// French and English habits alike: Ousmane and Usman, Cheikh and Sheikh.
const LATIN_RULES = [
  [/ee/g, 'I'],
  [/oo/g, 'U'],
  [/x/g, 'ks'],
  [/(\D)\1+/g, '$1'],
  [/[ts]?ch|sh/g, 'š'],
  [/kh/g, 'x'],
  [/gh/g, 'ɣ'],
  [/gu(?=[eiI])/g, 'g'],
  [/qu(?=e)/g, 'k'],
  [/ph/g, 'f'],
  [/th/g, 'θ'],
  [/dh/g, 'ð'],
  [/dj/g, 'j'],
  [/c(?=[eiyI])/g, 's'],
  [/ck?/g, 'k'],
  [/ou/g, 'u'],
  [/[ou]?w|u(?=[aeiI])|(?<=a)[ou]/g, 'U'],
  [/i?y|(?<=[ae])i/g, 'I'],
  [/^abd[aeiou]*l/, 'abdL'],
  [/(\D)\1+/g, '$1'],
];

const ARABIC_RULES = [
  [/^عبدال/, 'عبدL'],
  [/(?<=.)ال(?=دين$|له$)/, 'L'],
  [/^ا/, 'ع'],
  // A last ه stands for ة, but not in الله.
  [/(?<=..)(?<!Lل?)ه$/, 'ا'],
];
const ARABIC_LETTERS = new Map(
  Object.entries({
    A: 'ا',
    I: 'ي',
    U: 'و',
    Y: 'ى',
    ʕ: 'ع',
    b: 'ب',
    p: 'پ',
    t: 'تط',
    θ: 'ث',
    s: 'سص',
    š: 'شچ',
    j: 'ج',
    h: 'حه',
    x: 'خ',
    d: 'د',
    ð: 'ذضظ',
    r: 'ر',
    z: 'ز',
    ɣ: 'غ',
    g: 'گڭڨݣ',
    f: 'فڢ',
    v: 'ڤ',
    q: 'ق',
    k: 'ك',
    l: 'ل',
    m: 'م',
    n: 'ن',
  }).flatMap(([sound, letters]) => [...letters].map((letter) => [letter, sound])),
);

// Spellings that can be read in a second way.
const OTHER_READINGS = [
  // An article written as part of the word.
  [/^(?:[ae]l(?=.{4})|ال(?=..))|(?<=...ou)l$/, ''],
  // West African French: Diallo is Jallo, Thiam is Cham, Gning is Nying.
  [/d[iy](?=[aeou])/g, 'j'],
  [/th?[iy](?=[aeou])/g, 'ch'],
  [/gn/g, 'ny'],
  // Two sounds that look like one: Fat-hi, Is-haq.
  [/(?<=[aeiou][tdsk])h(?=[aeiou])/g, 'ah'],
  // Silent endings.
  [/(?<=..[^aeiou])es?$|(?<=.[aeiou])h$/, ''],
  // Arabic puts an alif before two consonants, as in امبارك for M'Barek, and may copy a French dj or a doubled letter.
  [/^ا(?=مب|ن[جدكغگ])|د(?=ج)|([ء-ي])(?=\1)/g, ''],
];

export const isArabic = (word) => /[ء-ي]/.test(word);

const rewrite = (word, rules) => rules.reduce((text, [from, to]) => text.replace(from, to), word);

const soundsOf = (word) =>
  isArabic(word)
    ? rewrite(word, ARABIC_RULES).replace(/./g, (letter) => ARABIC_LETTERS.get(letter) ?? letter)
    : rewrite(word, LATIN_RULES);

/** Each way in which the word may be said. */
export const readingsOf = (word) =>
  OTHER_READINGS.reduce(
    (spellings, [from, to]) => [...new Set([...spellings, ...spellings.map((text) => text.replace(from, to))])],
    [word],
  ).map(soundsOf);
