import { helpSearcher } from '../locales/helpSearch.js';
import { helpFor } from '../locales/helpTopics.js';
import { LANGUAGES, translator } from '../locales/index.js';

const topicsFor = (role, language) => helpFor(role, translator(language)).flatMap(({ topics }) => topics);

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
  expect(namesFor('viewer', 'en')).toEqual([
    'find',
    'dashboard',
    'toDo',
    'report',
    'progress',
    'proof',
    'coverage',
    'data',
    'verify',
    'account',
    'lock',
  ]);
  expect(namesFor('clerk', 'en')).toContain('attendance');
  expect(namesFor('clerk', 'en')).not.toContain('users');
  expect(namesFor('admin', 'en')).toEqual(expect.arrayContaining(['find', 'attendance', 'users']));
});

it('keeps what needs names from a viewer of figures only', () => {
  const [{ topics }] = helpFor('viewer', translator('en'), { figuresOnly: true });
  expect(topics.map(({ name }) => name)).toEqual(['dashboard', 'report', 'progress', 'coverage', 'account', 'lock']);
});

const answersTo = (language, question, role = 'admin') =>
  helpSearcher(topicsFor(role, language), translator(language))(question).map(({ name }) => name);

it.each([
  ['en', 'I forgot my password', 'account'],
  ['en', 'how do I add a student', 'register'],
  ['en', 'My phone was stolen!', 'lostPhone'],
  ['en', 'The app is locked', 'lock'],
  ['en', 'can I work without internet?', 'offline'],
  ['en', 'atendance', 'attendance'],
  ['en', 'namesakes', 'duplicates'],
  ['en', 'enter the test scores', 'scores'],
  ['en', 'delete a student', 'correctStudent'],
  ['en', 'add a teacher', 'teachers'],
  ['en', 'unarchive', 'revoke'],
  ['en', 'restore', 'backups'],
  ['fr', 'désinscrire un apprenant', 'correctRoll'],
  ['fr', 'imprimer la feuille d’émargement', 'paper'],
  ['fr', 'certificat perdu', 'verify'],
  ['ar', 'سحب شهادة', 'revoke'],
  ['ar', 'إضافة مدرب', 'teachers'],
  ['fr', 'changer le logo', 'wording'],
  ['ar', 'الشعار', 'wording'],
  ['fr', "j'ai oublié mon mot de passe", 'account'],
  ['fr', 'Comment ajouter un élève ?', 'register'],
  ['fr', 'imprimer les attestations', 'closing'],
  ['fr', 'RESEAU sans', 'offline'],
  ['ar', 'نسيت كلمة السر', 'account'],
  ['ar', 'كيف أضيف متدربًا؟', 'register'],
  ['ar', 'كيف اسجل الغياب', 'attendance'],
  ['ar', 'ارشفه', 'closing'],
])('puts first the topic that answers, in %s, “%s”', (language, question, name) => {
  expect(answersTo(language, question)[0]).toBe(name);
});

it('finds nothing for a strange word, and keeps every topic until a question has a subject', () => {
  expect(answersTo('en', 'trawler')).toEqual([]);
  expect(answersTo('en', 'how do I', 'viewer')).toEqual(namesFor('viewer', 'en'));
});
