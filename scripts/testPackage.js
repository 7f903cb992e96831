// Installs Sanara in empty folders, from a packed file and from the last commit's git URL, and tries each install.
// Usage: npm run test:package [-- tarball | git]
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './run.js';
import { smokeTest } from './smokeTest.js';

// `npm run` passes this project's npm settings on, which an operator's shell would not have.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|config_local)/.test(name)),
);
// Where SQLite has to be compiled, optimising it takes minutes that this test has no use for.
Object.assign(env, { CFLAGS: '-O0', CXXFLAGS: '-O0' });

const npm = (cwd, ...args) =>
  execFileSync(process.execPath, [env.npm_execpath, ...args], { cwd, env, stdio: 'inherit' });

const SOURCES = {
  tarball: (folder) => {
    npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return `./${readdirSync(folder)[0]}`;
  },
  git: () => `git+${pathToFileURL(path.resolve(ROOT))}`,
};

for (const source of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const folder = mkdtempSync(path.join(tmpdir(), 'sanara-install-'));
  try {
    npm(folder, 'install', '--prefix', '.', '--no-audit', '--no-fund', SOURCES[source](folder));
    await smokeTest(folder);
    console.log(`The ${source} install passed.`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
