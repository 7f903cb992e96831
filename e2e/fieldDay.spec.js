import { translator } from '../common/locales/index.js';
import { openWeakLink } from '../bench/support/weakLink.js';
import { bodyOf } from '../dev/apiClient.js';
import { day } from '../dev/records.js';
import { greyPng } from '../dev/sampleFiles.js';
import { button } from './support/controls.js';
import { pickFileBy } from './support/files.js';
import { expect, PHONE, signIn, test as base } from './support/fixtures.js';
import { layoutFaultsOf } from './support/inspection.js';
import { bannerOf } from './support/offline.js';
import { countingHands, personAt } from './support/person.js';

const DAYS = {
  ar: {
    places: ['الترارزة', 'روصو', 'جدر المحكن', 'بغداد'],
    village: 'أم القرى',
    cooperative: 'تعاونية الأمل',
    specialty: 'الاستزراع السمكي',
    teacher: 'خديجة صو',
    assistant: 'عمر كان',
    bystander: 'يعقوب وان',
    givenNames: ['مريم', 'فاطمة', 'عائشة', 'زينب', 'خديجة', 'رقية', 'سلمى'],
    familyNames: ['جالو', 'بنت أحمد', 'كمرا', 'بنت الشيخ', 'توري'],
  },
  fr: {
    places: ['Trarza', 'Rosso', 'Jedrel Mohguen', 'Baghdad'],
    village: 'Keur Madiké',
    cooperative: 'Bokk Jom',
    specialty: 'Pisciculture',
    teacher: 'Khadija Sow',
    assistant: 'Oumar Kane',
    bystander: 'Yacoub Wane',
    givenNames: ['Mariem', 'Fatimata', 'Aïssata', 'Zeinabou', 'Coumba', 'Rougui', 'Salma'],
    familyNames: ['Diallo', 'Mint Ahmed', 'Camara', 'Mint Cheikh', 'Touré'],
  },
};

// Tiny, since 36 pages of 150 KB would take the weak link twenty minutes.
const PHOTO = { name: 'photo.png', mimeType: 'image/png', buffer: greyPng() };

const test = base.extend({
  link: async ({ backend }, provide) => {
    const link = await openWeakLink(backend.url);
    await provide(link);
    link.close();
  },
});

const named = (text) => new RegExp(`^${text}`);

const startSession = async ({ page, me }, { places, village, specialty, teacher, assistant }) => {
  await me.press('today.start');
  await page.getByRole('searchbox').fill(village);
  await me.press('proposals.add.regions');
  for (const [depth, level] of ['state', 'department', 'municipality'].entries())
    await me.select(`level.${level}`, places[depth]);
  await me.press('actions.save');
  await me.choose(named(specialty));
  await me.choose('courseKind.awareness');
  await me.choose(named(teacher));
  await me.press('today.label.assistant');
  await me.press('today.addPerson');
  await me.write('field.fullName', assistant);
  await me.choose('gender.male');
  await me.press('actions.save');
  await expect(button(page, new RegExp(assistant))).toBeVisible();
  await me.press('today.confirm');
};

const openWalkInForm = async ({ me }) => {
  await me.press('attendance.walkIn.action');
  await me.press('attendance.walkIn.register');
};

/** The last of them closes the form, unless it `staysOpen`. */
const registerEach = async ({ page, me, t }, names, { staysOpen } = {}) => {
  for (const name of names) {
    await expect(page.getByRole('textbox', { name: t('field.fullName') })).toBeEmpty();
    await me.write('field.fullName', name);
    await me.choose('gender.female');
    await me.write('students.birth', '32');
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    await me.press(staysOpen || name !== names.at(-1) ? 'students.saveAndAdd' : 'attendance.walkIn.submit');
  }
  if (!staysOpen) await expect(page.getByRole('dialog')).toHaveCount(0);
};

// Runs in the page.
const countInView = (rows) => {
  const view = rows[0].closest('[data-list]').getBoundingClientRect();
  return rows
    .map((row) => row.getBoundingClientRect())
    .filter(({ top, bottom }) => top >= view.top && bottom <= view.bottom).length;
};

const enrollByMistake = async ({ page, me }, name) => {
  await me.choose('tabs.students', 'tab');
  await me.press('courses.enroll.action');
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await me.choose(named(name), 'checkbox');
  await me.press('courses.enroll.confirm', { count: 1 });
  await me.press('actions.showMore', { number: 30 });
  await page.getByRole('searchbox').fill(name);
  await me.press('courses.unenroll.named', { name });
  await me.confirm('courses.unenroll.action');
};

const countAndScore = async ({ page, me, t }) => {
  await me.press(named(t('headCount.title')));
  await me.write('headCount.headCountFemale', '120');
  await me.write('headCount.headCountMale', '45');
  await me.confirm('actions.save');
  await me.press(named(t('results.title')));
  await me.press(named(t('scores.title')));
  await page.getByRole('textbox').first().click();
  for (let score = 1; score <= 35; score++) {
    await expect(page.locator('input:focus')).toBeEmpty();
    await page.keyboard.insertText(String(score));
    if (score < 35) await page.keyboard.press('Enter');
  }
  await me.press('actions.save');
  await expect(page).toHaveURL(/results/);
  await me.press('actions.back');
};

const takePhoto = ({ page, me }) => pickFileBy(page, () => me.press('documents.source.camera'), PHOTO);

const photographUndertakings = async ({ page, me, t }) => {
  await me.press('series.title');
  for (let done = 0; done < 35; done++) {
    await me.sees('series.tally', { done, total: 35 });
    await expect(button(page, t('series.skip'))).toBeEnabled();
    await takePhoto({ page, me });
  }
  await me.press('actions.done');
};

const expectOnServerOnce = async ({ admin }, { village, cooperative, assistant, bystander }, names) => {
  const list = async (path, filters) => (await bodyOf(admin.get(path, filters))).items;
  const [villages, cooperatives, courses] = [
    await list('/regions', { search: village }),
    await list('/cooperatives'),
    await list('/courses'),
  ];
  expect(villages).toMatchObject([{ name: village, proposed: true }]);
  const villageId = villages[0].id;
  expect(cooperatives).toMatchObject([{ name: cooperative, villageId }]);
  expect(courses).toMatchObject([
    {
      villageId,
      capacity: 40,
      sessionCount: 1,
      headCountFemale: 120,
      headCountMale: 45,
      staff: [{ role: 'lead' }, { name: assistant }],
    },
  ]);
  expect(await list('/teachers')).toHaveLength(2);

  const namesIn = (students) => students.map(({ fullName }) => fullName).sort();
  expect(namesIn(await list('/students'))).toEqual([...names, bystander].sort());
  expect(namesIn(await list('/students', { regionId: villageId, cooperativeId: cooperatives[0].id }))).toEqual(
    names.toSorted(),
  );

  const course = `/courses/${courses[0].id}`;
  expect(await list(`${course}/enrollments`)).toMatchObject(
    names.map((_, index) => ({ presentCount: 1, scoreBefore: index + 1, hasUndertaking: true })),
  );
  expect((await bodyOf(admin.get('/history', { entity: 'documents' }))).total).toBe(35);
  expect(await list(`${course}/attachments`)).toMatchObject([{ kind: 'signedSheet', sessionDate: day() }]);
};

for (const [language, words] of Object.entries(DAYS)) {
  test.describe(language, () => {
    test.use({ locale: language, viewport: PHONE });

    test('an unplanned day with no signal takes few taps, and arrives once over a weak link', async ({
      page,
      context,
      backend,
      link,
    }) => {
      test.setTimeout(600_000);
      const t = translator(language);
      const hands = countingHands();
      const holding = (window) => ({ page: window, t, me: personAt(window, t, hands) });
      const names = words.givenNames.flatMap((given) => words.familyNames.map((family) => `${given} ${family}`));
      const place = await backend.make.place(words.places);
      const specialty = await backend.make.specialty(words.specialty);
      await backend.make.teacher({ name: words.teacher });
      const bystander = { fullName: words.bystander, gender: 'male', birthDate: '1970' };
      await bodyOf(
        backend.admin.post('/students', { ...bystander, villageId: place.village.id, specialtyId: specialty.id }),
      );

      let phone = holding(page);
      await signIn(page, link, 'clerk');
      await page.goto(`${link.url}/sync`);
      await expect(page.getByText(t('sync.field.ready'))).toBeVisible({ timeout: 45_000 });
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      link.set('down');
      await context.setOffline(true);
      await page.goto(link.url);

      await startSession(phone, words);
      const taps = { walkIns: await hands.tapsFor(() => openWalkInForm(phone)) };
      await phone.me.press('field.cooperative');
      await phone.me.press('proposals.add.cooperatives');
      await phone.me.write('field.name', words.cooperative);
      await phone.me.press('actions.save');
      await expect(button(page, new RegExp(`: ${words.cooperative}`))).toBeVisible();
      await page.getByRole('textbox', { name: t('field.fullName') }).click();
      taps.walkIns += await hands.tapsFor(() => registerEach(phone, names.slice(0, 30), { staysOpen: true }));
      await expect(button(page, t('courses.enroll.raise', { capacity: 40 }))).toBeInViewport();
      await phone.me.press('courses.enroll.raise', { capacity: 40 });
      await expect(page.getByText(t('errors.course_full'))).toBeHidden();
      taps.walkIns += await hands.tapsFor(() => registerEach(phone, names.slice(30)));

      // The app is closed with the roll unsaved. Its draft is written once the taps pause, and nothing says when.
      await page.waitForTimeout(1500);
      await page.close();
      phone = holding(await context.newPage());
      const { me } = phone;
      await phone.page.goto(link.url);
      await me.sees('today.due');
      taps.toRoll = await hands.tapsFor(() => me.press(new RegExp(`^${words.specialty}.*${words.village}`)));
      await me.sees('attendance.count.present', { count: 35 });
      const namesInView = await phone.page.getByRole('radiogroup').evaluateAll(countInView);
      expect(await layoutFaultsOf(phone.page)).toEqual([]);
      taps.walkIns += await hands.tapsFor(() => me.press('actions.save'));

      await enrollByMistake(phone, words.bystander);
      await countAndScore(phone);
      taps.undertakings = await hands.tapsFor(() => photographUndertakings(phone));
      await me.press('attachments.title');
      await me.press('attachments.add');
      await takePhoto(phone);
      await me.confirm('files.keep');

      expect(namesInView).toBeGreaterThanOrEqual(8);
      expect(taps.toRoll).toBe(1);
      expect(taps.walkIns).toBeLessThanOrEqual(110);
      expect(taps.undertakings).toBeLessThanOrEqual(40);

      expect(await bodyOf(backend.admin.get('/courses'))).toMatchObject({ total: 0 });
      await bodyOf(backend.admin.post('/village-proposals', { name: words.village, parentId: place.municipality.id }));
      link.set('weak');
      await context.setOffline(false);
      // The banner stays for as long as anything is unsent or waits for review.
      await expect(bannerOf(phone.page)).toBeHidden({ timeout: 300_000 });
      await expectOnServerOnce(backend, words, names);
    });
  });
}
