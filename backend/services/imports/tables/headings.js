import { LANGUAGES, translator } from '../../../../common/locales/index.js';
import { importFieldLabel } from '../../../../common/rules/imports.js';
import { searchKey } from '../../../../common/rules/text.js';
import * as known from './knownHeadings.js';

const LONGEST_HEADING = 80;
const ARABIC = /\p{Script=Arabic}+/gu;
const IN_BRACKETS = /[([][^)\]]*[)\]]/g;
// As questionnaires number their questions: "1.2.", "Q3_", "B4a)", "c)".
const NUMBERING = /^(\p{L}{0,2}[ ._-]?\p{Nd}+(\p{L}(?=[._)]))?(?!\p{Nd}))+[\s._):-]*|^\p{L}[.)] /u;

export const isArabic = (text) => text.search(ARABIC) >= 0;

const wordsOf = (text) =>
  text
    .replace(/(\p{Ll})(\p{Lu})|(\d)(\p{L})/gu, '$1$3 $2$4')
    .replace(/(\p{L})(\d)/gu, '$1 $2')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map((word) => searchKey(word).replace(/^ال(?=..)|(?<=...)s$/g, ''))
    .filter(Boolean);

const folded = (words) => new Set(words.flatMap(wordsOf));
const without = (words, dropped) => words.filter((word) => !dropped.has(word));

const FILLERS = folded(known.FILLERS);
const PERSON_WORDS = folded(known.PERSON_WORDS);
const NAME_WORDS = folded(known.NAME_WORDS);
const LANGUAGE_SUFFIXES = Object.entries(known.LANGUAGE_WORDS).map(([suffix, words]) => [suffix, folded(words)]);
const LANGUAGE_WORDS = folded(Object.values(known.LANGUAGE_WORDS).flat());

const telling = (words) => without(without(words, FILLERS), PERSON_WORDS);

// The second key finds a heading that was typed without its spaces.
const keysOf = (words) => [telling(words).sort().join(' '), words.join('')];

const plainWordsOf = (heading) => wordsOf(heading.replace(IN_BRACKETS, '').replace(NUMBERING, ''));

/** `Ar`, `Fr` or `En` when a heading names that language. */
export const languageIn = (heading) =>
  LANGUAGE_SUFFIXES.find(([, names]) => wordsOf(heading).some((word) => names.has(word)))?.[0];

/** Whether a heading is a word such as "Participant", and no more. */
export const namesPerson = (heading) => {
  const words = without(plainWordsOf(heading), LANGUAGE_WORDS);
  return words.length === 1 && PERSON_WORDS.has(words[0]);
};

/** Whether a heading is empty, or says no more than "Numéro". */
export const isVague = (heading) => telling(wordsOf(heading.replace(NUMBERING, ''))).length === 0;

export const hasWordOf = (heading, words) => plainWordsOf(heading).some((word) => folded(words).has(word));

/** Adds to `headings` each field's own label in every language, so that whatever Sanara writes is read back. */
export const withLabels = (headings, fields) => ({
  ...headings,
  ...Object.fromEntries(
    fields.map((field) => [
      field,
      [...(headings[field] ?? []), ...LANGUAGES.map((language) => importFieldLabel(translator(language), field))],
    ]),
  ),
});

/** Takes the known headings of each field. */
export const headingReader = (headings) => {
  const entries = Object.entries(headings).flatMap(([field, texts]) =>
    texts.map((text, rank) => ({ field, rank, words: wordsOf(text) })),
  );
  const index = new Map();
  for (const { field, rank, words } of entries)
    for (const key of new Set(keysOf(words))) index.set(key, [...(index.get(key) ?? []), { field, rank }]);

  return {
    /** The fields that a heading can mean. One in two languages, or with a slash, is also tried half by half. */
    meaningsOf(heading) {
      if (!heading || heading.length > LONGEST_HEADING) return [];
      const plain = heading.replace(IN_BRACKETS, '');
      const parts = [plain, plain.replace(ARABIC, ''), plain.match(ARABIC)?.join(' ') ?? '', ...plain.split('/')];
      for (const text of parts.flatMap((part) => [part, part.trim().replace(NUMBERING, '')])) {
        const words = without(wordsOf(text), LANGUAGE_WORDS);
        const keys = [...keysOf(words), ...keysOf(without(words, NAME_WORDS))];
        const meanings = keys.map((key) => key && index.get(key)).find(Boolean);
        if (meanings) return meanings;
      }
      return [];
    },

    /** The fields whose known heading stands among other words in this one, the longest first. */
    hintsOf(heading) {
      const given = plainWordsOf(heading.slice(0, 4 * LONGEST_HEADING));
      const held = entries
        .map(({ field, words }) => ({ field, words: telling(words) }))
        .filter(({ words }) => words.length > 0 && words.every((word) => given.includes(word)))
        .sort((a, b) => b.words.length - a.words.length);
      return [...new Set(held.map(({ field }) => field))];
    },
  };
};

/** Gives each column the field of its best claim, `{ column, field, rank }`. Only a field that `mayRepeat` goes to two. */
export const grantClaims = (claims, mayRepeat = []) => {
  const taken = new Set();
  // A column with nothing in it never takes a field from one that is filled.
  const ranked = claims.toSorted(
    (a, b) => Boolean(a.column.isEmpty) - Boolean(b.column.isEmpty) || a.rank - b.rank || 0,
  );
  for (const { column, field } of ranked) {
    if (column.field) continue;
    if (taken.has(field) && !mayRepeat.includes(field)) column.reason = 'second_column';
    else column.field = field;
    taken.add(field);
  }
};
