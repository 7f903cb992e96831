import { NAME_PARTS } from '../../../../common/rules/imports.js';
import { searchKey } from '../../../../common/rules/text.js';
import * as known from './knownHeadings.js';

const LONGEST_HEADING = 80;
const ARABIC = /\p{Script=Arabic}+/gu;
const IN_BRACKETS = /[([][^)\]]*[)\]]/g;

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
const LANGUAGES = Object.entries(known.LANGUAGE_WORDS).map(([suffix, words]) => [suffix, folded(words)]);
const LANGUAGE_WORDS = folded(Object.values(known.LANGUAGE_WORDS).flat());

// The second key finds a heading that was typed without its spaces.
const keysOf = (words) => [without(without(words, FILLERS), PERSON_WORDS).sort().join(' '), words.join('')];

const indexHeadings = (headings) => {
  const index = new Map();
  for (const [field, texts] of Object.entries(headings)) {
    texts.forEach((text, rank) => {
      for (const key of new Set(keysOf(wordsOf(text)))) index.set(key, [...(index.get(key) ?? []), { field, rank }]);
    });
  }
  return index;
};

const INDEXES = { students: indexHeadings(known.STUDENT_HEADINGS), regions: indexHeadings(known.PLACE_HEADINGS) };

/** The fields that a heading can mean. One in two languages, or with a slash, is also tried half by half. */
const meaningsOf = (heading, kind) => {
  if (!heading || heading.length > LONGEST_HEADING) return [];
  const plain = heading.replace(IN_BRACKETS, '');
  for (const text of [plain, plain.replace(ARABIC, ''), plain.match(ARABIC)?.join(' ') ?? '', ...plain.split('/')]) {
    const words = without(wordsOf(text), LANGUAGE_WORDS);
    const keys = [...keysOf(words), ...keysOf(without(words, NAME_WORDS))];
    const meanings = keys.map((key) => INDEXES[kind].get(key)).find(Boolean);
    if (meanings) return meanings;
    if (kind === 'students' && text === plain && words.length === 1 && PERSON_WORDS.has(words[0]))
      return [{ field: 'name', rank: Infinity }];
  }
  return [];
};

const inLanguage = (claim, heading) => {
  const words = wordsOf(heading);
  const [suffix] = LANGUAGES.find(([, names]) => words.some((word) => names.has(word))) ?? [];
  if (suffix) return { ...claim, field: claim.field + suffix };
  // "Wilaya" beside "الولاية" is one level in two languages.
  return isArabic(heading) ? [claim, { ...claim, field: `${claim.field}Ar`, rank: Infinity }] : claim;
};

const settleNames = (fields) => {
  const has = (field) => fields.includes(field);
  if (has('fullName')) return fields.map((field) => (['name', ...NAME_PARTS].includes(field) ? null : field));
  const missingPart = ['givenName', 'familyName'].find((part) => !has(part)) ?? null;
  return fields.map((field) => (field === 'name' ? (NAME_PARTS.some(has) ? missingPart : 'fullName') : field));
};

/** The field of each heading, or null. No field is given twice. */
export const recogniseHeadings = (headings, kind) => {
  const claims = headings
    .flatMap((heading, column) => meaningsOf(heading, kind).map((meaning) => ({ ...meaning, column })))
    .flatMap((claim) => (kind === 'regions' ? inLanguage(claim, headings[claim.column]) : claim))
    .sort((a, b) => a.rank - b.rank || 0);
  const fields = headings.map(() => null);
  for (const { field, column } of claims) if (!fields.includes(field)) fields[column] ??= field;
  return settleNames(fields);
};
