import { readFile } from 'node:fs/promises';
import { pdfPages, sheetsOf, zipEntries } from '../backend/__tests__/support/files.js';
import { translator } from '../common/locales/index.js';
import { LEVELS } from '../common/rules/reference.js';
import { TEST_PASSWORD, TEST_USERS } from '../dev/logins.js';
import { pdfOfSize } from '../dev/sampleFiles.js';
import { startServerProcess } from '../dev/serverProcess.js';
import { pickFileBy } from './support/files.js';
import { expect, test as base } from './support/fixtures.js';
import { typedDay } from './support/forms.js';
import { BY_KEYBOARD, BY_POINTER, personAt } from './support/person.js';
import { READERS } from './support/readers.js';

const MONTHS = {
  ar: {
    hands: BY_POINTER,
    organisation: 'مركز روصو للتدريب',
    places: ['الترارزة', 'روصو', 'جدر المحكن', 'بغداد'],
    specialty: 'الاستزراع السمكي',
    teacher: 'خديجة صو',
    students: ['مريم جالو', 'فاطمة بنت أحمد', 'فاطمه منت احمد'],
    course: 'تربية البلطي',
  },
  fr: {
    hands: BY_KEYBOARD,
    organisation: 'Centre de Rosso',
    places: ['Trarza', 'Rosso', 'Jedrel Mohguen', 'Baghdad'],
    specialty: 'Pisciculture',
    teacher: 'Khadija Sow',
    students: ['Mariem Ba', 'Awa Diallo', 'Awa Jallo'],
    course: 'Élevage du tilapia',
  },
};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  backend: async ({}, provide, info) => {
    const server = await startServerProcess({ SANARA_DATA: info.outputPath('data'), SNAPSHOTS_KEPT: '0' });
    await provide(server);
    await server.stop();
  },
});

const setUp = async ({ page, me, backend }, { organisation, places }) => {
  await expect.poll(backend.output).toContain('/setup');
  await page.goto(backend.output().match(/http\S+\/setup\S+/)[0]);
  await me.write('organisation.name', organisation);
  await me.write('setup.yourName', TEST_USERS.admin.name);
  await me.write('field.email', TEST_USERS.admin.email);
  await me.write('field.password', TEST_PASSWORD);
  await me.press('setup.submit');

  await me.press('dashboard.start.addFields');
  await me.sees('reference.trainingFieldsAdded');
  await me.press('dashboard.start.addPlaces');
  for (const [depth, level] of LEVELS.entries()) {
    if (depth > 0) await me.open(new RegExp(`^${places[depth - 1]}`));
    await me.sees(`reference.empty.${level}`);
    await me.press(`reference.add.${level}`);
    await me.write('field.name', places[depth]);
    await me.confirm('actions.save');
  }
};

const addPeople = async ({ page, me }, { places, specialty, teacher, students }) => {
  await me.goTo('settings');
  await me.press('users.title');
  await me.press('users.add');
  await me.write('field.name', TEST_USERS.clerk.name);
  await me.write('field.email', TEST_USERS.clerk.email);
  await me.choose('access.everywhere');
  await me.press('actions.save');
  await me.sees('users.added');

  await me.goTo('teachers');
  await me.press('teachers.add');
  await me.write('field.fullName', teacher);
  await me.choose('gender.female');
  await me.press('actions.save');
  await me.sees('teachers.noHistory');

  await me.goTo('students');
  await me.press('students.add');
  await me.press('field.village');
  await me.choose(new RegExp(`^${places.at(-1)}`));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await me.select('field.mainSpecialty', specialty);
  for (const name of students) {
    const isTwin = name === students.at(-1);
    await me.write('field.fullName', name);
    await me.choose('gender.female');
    await me.write('students.birth', '1998');
    if (isTwin) await me.sees('duplicates.warning');
    await me.press(isTwin ? 'actions.save' : 'students.saveAndAdd');
    await me.sees(['students.registered.female', 'students.savedOnDevice'], { name });
  }
};

const mergeTwins = async ({ me }, { students }) => {
  await me.goTo('settings');
  await me.press('settings.duplicates');
  await me.open(new RegExp(students[1]));
  await me.choose(new RegExp(students[1]));
  await me.press('duplicates.merge');
  await me.confirm('duplicates.merge');
  await me.sees('duplicates.none');
};

const holdCourse = async ({ page, me }, { places, specialty, teacher, students, course }) => {
  await me.goTo('courses');
  await me.press('courses.add');
  await me.write('field.title', course);
  await me.select('field.specialty', specialty);
  await me.press('field.village');
  await me.choose(new RegExp(`^${places.at(-1)}`));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await me.write('field.capacity', '20');
  await me.write('field.startDate', typedDay(-5));
  await me.write('field.endDate', typedDay(-1));
  await me.select('field.leadTeacher', teacher);
  await me.press('actions.save');

  await me.press('courses.enroll.action');
  await me.choose('courses.enroll.selectAll', 'checkbox', { count: 2 });
  await me.press('courses.enroll.confirm', { count: 2 });
  await me.press('attendance.take');
  await me.press('attendance.allPresent');
  await me.press('actions.save');
  await me.sees(['attendance.saved', 'attendance.queued']);

  await me.choose('tabs.students', 'tab');
  await me.open(new RegExp(`^${students[0]}`));
  await me.press('documents.upload.undertaking');
  const scan = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: pdfOfSize(2000) };
  await pickFileBy(page, () => me.press('documents.source.file'), scan);
  await me.sees('documents.saved');
  await me.press('actions.back');
  const archive = await zipEntries(await readFile(await me.download('downloads.documents')));
  expect(archive).toHaveLength(2);
};

const closeCourse = async ({ me, t, backend }) => {
  await me.press('courses.evaluation.action');
  await me.choose(/^5$/);
  await me.press('actions.save');

  await me.press(new RegExp(t('results.title')));
  await me.press('certificates.issue');
  await me.write('results.sessionsHeld', '1');
  await me.press('actions.continue');
  await me.write('certificateSettings.publicUrl', backend.url);
  await me.press('actions.continue');
  expect(await pdfPages(await readFile(await me.download('certificates.issueAndPrint')))).toHaveLength(2);
  await me.sees('certificates.printAll');
  await me.press('actions.back');

  await me.press('courses.archive.action');
  await me.confirm('courses.archive.action');
  await me.sees('courses.archive.notice');
};

const report = async ({ page, me, t }) => {
  await me.goTo('dashboard');
  await me.press(new RegExp(`^${t('dashboard.report')}`));
  await me.choose('reports.span.dates');
  await me.write('field.startDate', typedDay(-30));
  const completions = t('reports.underFigure.completions', { count: 2 });
  await expect(page.getByRole('button', { name: `2 ${completions}` })).toBeVisible();
  const sheets = await sheetsOf(await readFile(await me.download('reports.spreadsheet')));
  expect(JSON.stringify(sheets)).toContain(`"${t('reports.figure.women')}",2`);
  await me.press('reports.keep');
  await me.sees('reports.keptNotice');
};

for (const { language, browser } of READERS) {
  test.describe(`in ${language} at ${browser.viewport.width} px`, () => {
    test.use({ ...browser, timezoneId: 'Africa/Nouakchott' });

    test('a coordinator goes from an empty server to an archived course and its report', async ({ page, backend }) => {
      test.setTimeout(300_000);
      const [t, month] = [translator(language), MONTHS[language]];
      const errors = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const scene = { page, backend, t, me: personAt(page, t, month.hands) };

      for (const stage of [setUp, addPeople, mergeTwins, holdCourse, closeCourse, report])
        await test.step(stage.name, () => stage(scene, month));
      expect(errors).toEqual([]);
    });
  });
}
