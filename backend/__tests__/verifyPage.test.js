import supertest from 'supertest';
import { bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';

const api = backendPerTest();
const open = (path) => supertest(api.url).get(`/verify${path}`);
let code;

beforeEach(async () => {
  const course = await endedCourse(api.make, { 'Awa <b>Sy</b>': 'p' }, { title: 'Fumage & salage' });
  [{ code }] = (await bodyOf(api.clerk.post(`/courses/${course.id}/certificates`))).items;
});

it('tells anyone the name, course, dates and validity, and nothing else', async () => {
  expect(await bodyOf(api.nobody.get(`/certificates/${code}`))).toEqual({
    valid: true,
    fullName: 'Awa <b>Sy</b>',
    courseTitle: 'Fumage & salage',
    startDate: day(-20),
    endDate: day(-1),
  });
});

it('is a small page without scripts, which no cache or search engine keeps', async () => {
  const { text, headers } = await open(`/${code}`);
  for (const words of ['is valid', 'Awa &lt;b&gt;Sy&lt;/b&gt;', 'Fumage &amp; salage']) expect(text).toContain(words);
  expect(text).not.toMatch(/<script|<link|src=/);
  expect(text.length).toBeLessThan(5000);
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
});

it('says revoked in the browser’s language, or the one chosen', async () => {
  await api.admin.post(`/certificates/${code}/revoke`);
  expect((await open(`/${code}`).set('Accept-Language', 'fr-SN')).text).toContain('a été révoqué');
  expect((await open(`/${code}?lang=ar`).set('Accept-Language', 'fr')).text).toMatch(/dir="rtl".*مسحوبة/s);
});

it('takes a code typed loosely into its form', async () => {
  expect((await open('')).text).toContain('<form>');
  const typed = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
  expect((await open('').query({ code: typed })).text).toContain('is valid');
});

it('keeps a mistyped code in its box, as text', async () => {
  const { status, text } = await open('').query({ code: `${code}X"<` });
  expect(status).toBe(404);
  expect(text).toContain(`value="${code}X&quot;&lt;"`);
});

it('answers every wrong code alike', async () => {
  const nearMiss = code.slice(0, -1) + (code.endsWith('A') ? 'B' : 'A');
  const wrongCodes = [nearMiss, code.slice(0, 9), '%25', '%3Cb%3E', 'X'.repeat(2000)];
  const pages = await Promise.all([...wrongCodes, '%E0%A4%A'].map((wrong) => open(`/${wrong}`)));
  const answers = await Promise.all(wrongCodes.map((wrong) => api.nobody.get(`/certificates/${wrong}`)));
  for (const replies of [pages, answers]) {
    expect([...new Set(replies.map(({ status, text }) => `${status} ${text}`))]).toEqual([`404 ${replies[0].text}`]);
    expect(replies[0].text).not.toMatch(/Awa|Fumage/);
  }
});

it('stops an address after 60 checks in a minute, on the page and the API together', async () => {
  for (let check = 0; check < 60; check++) expect((await open('/WRONG')).status).toBe(404);
  expect(await open(`/${code}`)).toMatchObject({ status: 429, text: expect.stringContaining('Too many tries') });
  expect((await api.nobody.get(`/certificates/${code}`)).status).toBe(429);
});
