import { findHelp } from '../locales/helpTopics.js';
import { LANGUAGES, translator } from '../locales/index.js';

const topicsFor = (role, language, search = '') =>
  findHelp(role, search, translator(language)).flatMap(({ topics }) => topics);

const namesFor = (...asked) => topicsFor(...asked).map(({ name }) => name);

it.each(LANGUAGES)('quotes only labels that the app has, in %s', (language) => {
  const texts = topicsFor('admin', language).flatMap(({ title, screen, steps }) => [
    title,
    screen,
    ...steps.flat().map(({ text }) => text),
  ]);
  expect(texts).toContain(translator(language)('attendance.take'));
  expect(texts.filter((text) => typeof text !== 'string' || /[[\]]|%\{/.test(text))).toEqual([]);
});

it('tells each role only of what it may do', () => {
  expect(namesFor('viewer', 'en')).toEqual(['find', 'dashboard', 'report', 'account']);
  expect(namesFor('clerk', 'en')).toContain('attendance');
  expect(namesFor('clerk', 'en')).not.toContain('users');
  expect(namesFor('admin', 'en')).toEqual(expect.arrayContaining(['find', 'attendance', 'users']));
});

it.each([
  ['fr', 'RESEAU sans', ['offline']],
  ['ar', 'ارشفه', ['closing']],
  ['en', 'namesakes', ['duplicates']],
  ['en', 'save and add another', ['register']],
  ['en', 'trawler', []],
])('searches titles, steps and labels as names are searched: %s “%s”', (language, search, names) => {
  expect(namesFor('admin', language, search)).toEqual(names);
});
