import { withoutMarks } from '../locales/direction.js';
import { formatter } from '../locales/format.js';
import { translator } from '../locales/index.js';
import { Refusal } from '../rules/refusal.js';

const removal = (language, name) => translator(language)('shell.removeNamed', { name });

it.each([
  ['fr', 'مريم منت الشيخ', '\u200E'],
  ['ar', 'Hélène Traoré', '\u200F'],
  ['ar', '22 33 44 5', '\u200F'],
  ['ar', '+222', '\u200F'],
])('isolates a value that a line in %s would tear: %s', (language, value, mark) => {
  const isolated = `${mark}\u2068${value}\u2069`;
  expect(removal(language, value)).toContain(isolated);
  expect(formatter(language).parts('2005', value)).toContain(isolated);
});

it.each([
  ['en', 'Hélène Traoré'],
  ['fr', '22 33 44 5'],
  ['ar', '5 مايو 2005'],
  ['ar', '1,250.5'],
])('leaves alone a value that is safe in %s: %s', (language, value) => {
  expect(removal(language, value)).toBe(withoutMarks(removal(language, value)));
});

it('keeps the marks out of the API’s messages and out of a default text', () => {
  expect(new Refusal(409, 'in_use', { values: { count: 'ثلاثة' } }).message).toBe('In use by ثلاثة records');
  expect(translator('ar')('no.such.key', { defaultValue: 'TLS' })).toBe('TLS');
});
