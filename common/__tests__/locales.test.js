import { i18n, LANGUAGES, translator } from '../locales/index.js';
import { totalFigures } from '../locales/reportWording.js';

const isPlural = (node) => typeof node.other === 'string' && 'one' in node;

const flatten = (node, prefix = '') =>
  typeof node === 'string' || isPlural(node)
    ? [[prefix, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${prefix}.${key}`));

// A language is loaded with its first text.
LANGUAGES.forEach((language) => translator(language)('shell.appName'));

const texts = Object.fromEntries(
  LANGUAGES.map((language) => [language, new Map(flatten(i18n.translations[language]))]),
);

const placeholders = (text) => [...new Set((text.other ?? text).match(/%\{\w+\}/g))].sort().join();

describe.each(['ar', 'fr'])('%s', (language) => {
  it('has the same keys as English', () => {
    expect([...texts[language].keys()].sort()).toEqual([...texts.en.keys()].sort());
  });

  it('fills the same values as English', () => {
    const differing = [...texts[language]].filter(
      ([key, text]) => placeholders(text) !== placeholders(texts.en.get(key) ?? text),
    );
    expect(differing).toEqual([]);
  });
});

it('speaks English for a language that it lacks', () => {
  expect([undefined, 'wo'].map((language) => translator(language)('actions.save'))).toEqual(['Save', 'Save']);
});

it('gives every Arabic plural its dual and its forms for 3–10 and 11–99', () => {
  const incomplete = [...texts.ar].filter(
    ([, text]) => typeof text !== 'string' && !['two', 'few', 'many'].every((form) => form in text),
  );
  expect(incomplete).toEqual([]);
  expect([2, 3, 11, 100].map((count) => translator('ar')('errors.in_use', { count }))).toEqual([
    'مستخدم في سجلين',
    'مستخدم في 3 سجلات',
    'مستخدم في 11 سجلًا',
    'مستخدم في 100 سجل',
  ]);
});

it.each([
  ['en', ['People', 'Person', 'People', 'People', 'People', 'People']],
  ['fr', ['Personne', 'Personne', 'Personnes', 'Personnes', 'Personnes', 'Personnes']],
  ['ar', ['شخص', 'شخص', 'شخصان', 'أشخاص', 'شخصًا', 'شخص']],
])('makes the word under a figure agree with it in %s', (language, words) => {
  const wordUnder = (people) => totalFigures({ totals: { people } }, { t: translator(language) })[0].unit;
  expect([0, 1, 2, 3, 11, 1_000_000].map(wordUnder)).toEqual(words);
});

it('writes digits as 0–9 in Arabic', () => {
  expect([...texts.ar].filter(([, text]) => /[٠-٩]/.test(JSON.stringify(text)))).toEqual([]);
});

it('never lets a line break part French punctuation from its word', () => {
  expect([...texts.fr].filter(([, text]) => / [?:;!»]|« /.test(JSON.stringify(text)))).toEqual([]);
});
