import { readdirSync, readFileSync } from 'node:fs';
import { RECORDS } from '../../../../common/records/index.js';
import { WRITES } from '../../../../common/writes/index.js';

const ENGINE = new URL('../', import.meta.url);
// It converts the writes that release 0.2.1 stored, so it must know them.
const EXEMPT = ['storage/queueUpgrade.js'];
// Some record has a field of each of these names, and the engine has its own use for the word.
const ORDINARY_WORDS =
  'about answers choices code facts key kind name note outcome position role status type value'.split(' ');

const names = new Set([
  ...Object.keys(WRITES),
  ...Object.entries(RECORDS).flatMap(([table, { fields }]) => [table, ...Object.keys(fields)]),
]);
ORDINARY_WORDS.forEach((word) => names.delete(word));

const namesIn = (source) => {
  const words = source.replace(/\/\*[^]*?\*\/|\/\/ .*| from '.*';/g, '').match(/\w+/g);
  return [...new Set(words)].filter((word) => names.has(word));
};

test('the engine names no kind of write, no table of the register and no field', () => {
  const files = readdirSync(ENGINE, { recursive: true }).filter(
    (file) => file.endsWith('.js') && !file.includes('__tests__') && !EXEMPT.includes(file),
  );
  const found = (file) => namesIn(readFileSync(new URL(file, ENGINE), 'utf8')).map((word) => `${file}: ${word}`);

  expect(files.flatMap(found)).toEqual([]);
  expect(EXEMPT.flatMap(found)).toContain('storage/queueUpgrade.js: saveAttendance');
});
