import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const IMPORTED_PACKAGE = /(?:\bfrom |\bimport |\bimport\(|\brequire\()'((?:@[\w.-]+\/)?\w[\w.-]*)(?:\/[^']*)?'/g;

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');

const shippedFiles = ['backend', 'common'].flatMap((folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .map((file) => path.join(folder, file)),
);
const declared = Object.keys(JSON.parse(read('package.json')).dependencies);

// In a checkout the app's and the tests' packages resolve too, so only an installed server would show the fault.
test('the server imports only packages that are installed with it', () => {
  const imports = shippedFiles.flatMap((file) =>
    [...read(file).matchAll(IMPORTED_PACKAGE)].map(([, name]) => ({ file, name })),
  );
  expect(imports.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['express', '@inquirer/password', 'date-fns']),
  );
  expect(imports.filter(({ name }) => !declared.includes(name))).toEqual([]);
});

test('the server needs neither Expo nor React Native', () => {
  expect(declared.filter((name) => /^(expo|@expo\/|react|@react-native)/.test(name))).toEqual([]);
});

test('the app has the server’s version, or it would always ask to be updated', () => {
  expect(JSON.parse(read('mobile/package.json')).version).toBe(JSON.parse(read('package.json')).version);
});
