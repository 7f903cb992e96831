import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { bytesOf, pdfText, sheetsOf } from '../backend/__tests__/support/files.js';
import { apiClient, bodyOf } from '../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../dev/logins.js';
import { recordMaker } from '../dev/records.js';
import { attachDocument, pdfOfSize } from '../dev/sampleFiles.js';

const { email } = TEST_USERS.admin;

const signIn = async (url) =>
  apiClient(url, (await bodyOf(apiClient(url).post('/auth/login', { email, password: TEST_PASSWORD }))).token);

/** The service worker lists every file that the app needs. */
const checkWebApp = async (url) => {
  const textAt = async (address) => (await fetch(`${url}/${address}`)).text();
  assert.match(await textAt('students'), /<script[^>]+entry-/);
  const files = [...(await textAt('sw.js')).matchAll(/\burl:"([^"]+)"/g)].map(([, file]) => file);
  for (const kind of ['.js', '.ttf', '.wasm'])
    assert.ok(
      files.some((file) => file.endsWith(kind)),
      `No ${kind} file`,
    );
  for (const file of files) assert.equal((await fetch(`${url}/${file}`, { method: 'HEAD' })).status, 200, file);
};

/** Uses each part that loads a worker, a template or a font only when it is first needed. */
const checkRegister = async (admin) => {
  const make = recordMaker(admin);
  const student = await make.student({ fullName: 'Aïssata Diallo' });
  const course = await make.course({ students: [student] });
  assert.match(await pdfText(await bytesOf(admin.get(`/courses/${course.id}/report.pdf`, { lang: 'ar' }))), /Diallo/);

  const spreadsheet = await bytesOf(admin.get('/students/export.xlsx'));
  assert.match(JSON.stringify(await sheetsOf(spreadsheet)), /Aïssata Diallo/);
  const preview = admin.post('/imports/students?preview=true').attach('file', spreadsheet, 'students.xlsx');
  assert.equal((await bodyOf(preview)).existing, 1);
  return student;
};

/** Tries the copy of Sanara that is installed in `folder`, as its operator would. */
export const smokeTest = async (folder) => {
  const installed = (name) => path.join(folder, 'node_modules', name);
  const packageFiles = () => readdirSync(installed('sanara'), { recursive: true });
  const optionsFor = (site) => ({ cwd: folder, env: { PATH: process.env.PATH, PORT: '0', SANARA_DATA: site } });
  const sanara = (site, args, input) => execFileSync(installed('.bin/sanara'), args, { ...optionsFor(site), input });

  const serving = async (site, work) => {
    const server = spawn(installed('.bin/sanara'), ['serve'], {
      ...optionsFor(site),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    try {
      const { value: [greeting] = [''] } = await on(createInterface(server.stdout), 'line', {
        close: ['close'],
      }).next();
      assert.match(greeting, /^Sanara is at/);
      await work(greeting.match(/http:[^,]+/)[0]);
    } finally {
      server.kill();
    }
    assert.deepEqual(await exited, [0, null]);
  };

  const shipped = packageFiles();
  assert.deepEqual(
    shipped.filter((file) => /^(dev|e2e|bench|scripts)\b|__tests__/.test(file)),
    [],
  );
  assert.deepEqual(
    ['expo', 'react-native'].filter((name) => existsSync(installed(name))),
    [],
  );

  const undertaking = pdfOfSize();
  let student;
  sanara('first', ['admin', email], TEST_PASSWORD);
  await serving('first', async (url) => {
    await checkWebApp(url);
    const admin = await signIn(url);
    student = await checkRegister(admin);
    await bodyOf(attachDocument(admin, student, 'undertaking', undertaking));
    sanara('first', ['backup', 'backup.zip']);
  });
  sanara('second', ['restore', 'backup.zip']);
  await serving('second', async (url) => {
    const admin = await signIn(url);
    assert.deepEqual(await bytesOf(admin.get(`/students/${student.id}/documents/undertaking`)), undertaking);
  });
  assert.deepEqual(packageFiles(), shipped);
};
