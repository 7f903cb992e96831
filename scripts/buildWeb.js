// Builds the web app when the build is missing, or older than any of its sources.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './run.js';

const NOT_SOURCES = ['dist', 'node_modules', '.expo', '__tests__', 'android', 'ios'];

const changedAt = (file) => {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const sources = readdirSync(file).filter((name) => !NOT_SOURCES.includes(name));
  return Math.max(0, ...sources.map((name) => changedAt(path.join(file, name))));
};

const builtAt = changedAt(path.join(ROOT, 'mobile/dist/index.html.br'));

if (['mobile', 'common', 'package-lock.json'].some((source) => changedAt(path.join(ROOT, source)) > builtAt)) {
  console.log('Building the web app. This takes about a minute.');
  run('npm run --silent build:web -w mobile');
}
