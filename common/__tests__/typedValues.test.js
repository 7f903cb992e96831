import { readdirSync } from 'node:fs';
import { newUserSchema, signInSchema } from '../rules/accounts.js';
import { courseSchema } from '../rules/courses.js';
import { headCountSchema, testScore } from '../rules/results.js';
import { settingsSchema } from '../rules/settings.js';
import { teacherSchema } from '../rules/teachers.js';

/** What each text is read as, or the code with which it is refused. */
const read = (rule, ...texts) => Promise.all(texts.map((text) => rule.validate(text).catch(({ message }) => message)));

const expectAllRead = async (rule, texts, outcome) =>
  expect(await read(rule, ...texts)).toEqual(texts.map(() => outcome));

it('reads thousands as each language writes them, and guesses at nothing else', async () => {
  const headCount = headCountSchema.fields.headCountFemale;
  await expectAllRead(
    headCount,
    [1200, '1200', '1,200', '1.200', '1 200', '1\u202f200', '١٬٢٠٠', '\u200f١،٢٠٠ '],
    1200,
  );
  await expectAllRead(
    headCount,
    ['2,00', '2.5', '12 00', '0,200', '1e3', '0x10', '-3', '1,200.000'],
    'head_count_range',
  );
  expect(await read(courseSchema.fields.capacity, '1.000')).toEqual(['capacity_range']);
});

it('reads a score with any decimal sign', async () => {
  await expectAllRead(testScore(), [18.5, '18.5', '18,50', '١٨،٥', '١٨٫٥'], 18.5);
  await expectAllRead(testScore(), ['1,000', '1e1', '18,5,', ',', '-'], 'test_score_range');
});

it('wants a letter in a name', async () => {
  await expectAllRead(teacherSchema.fields.name, ['--', '12345678', '١٢٣', 'ــ', '?!'], 'name_letters');
  expect(await read(teacherSchema.fields.name, 'Sy', 'با', 'N’Diaye 2')).toEqual(['Sy', 'با', 'N’Diaye 2']);
});

it('wants a whole domain in a new address, and lets an older account sign in without one', async () => {
  await expectAllRead(newUserSchema.fields.email, ['typo@gmail', 'typo@gmail.c', 'typo@gmail.'], 'email_invalid');
  expect(await read(newUserSchema.fields.email, 'Awa@Peche.gov.mr')).toEqual(['awa@peche.gov.mr']);
  expect(await read(signInSchema.fields.email, 'awa@office')).toEqual(['awa@office']);
});

it('refuses the address of any screen as the public address, and takes a proxy’s folder', async () => {
  const screens = readdirSync('mobile/app', { recursive: true })
    .map((file) => file.replace(/^\(\w+\)\/?/, '').split(/[./]/)[0])
    .filter((name) => /^[a-z]/.test(name) && name !== 'index');
  const paths = [...new Set(screens), 'verify/', 'students/new', 'sanara/sign-in'];
  const pages = paths.map((path) => `https://sanara.example.org/${path}`);
  await expectAllRead(settingsSchema.fields.publicUrl, pages, 'address_of_page');
  expect(await read(settingsSchema.fields.publicUrl, 'https://example.org/sanara/')).toEqual([
    'https://example.org/sanara',
  ]);
});
