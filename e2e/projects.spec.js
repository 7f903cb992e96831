import { pdfText, zipEntries } from '../backend/__tests__/support/files.js';
import { holdCourse } from '../backend/__tests__/support/heldCourse.js';
import { translator } from '../common/locales/index.js';
import { periodAround } from '../common/rules/periodReport.js';
import { day } from '../dev/records.js';
import { attachToCourse } from '../dev/sampleFiles.js';
import { bytesFrom } from './support/files.js';
import { DESK, expect, signIn, test } from './support/fixtures.js';
import { BY_POINTER, personAt } from './support/person.js';

test.use({ viewport: DESK });

test('a project is set up, printed within five clicks, proved within three more, kept and compared', async ({
  page,
  backend,
}) => {
  const { from } = periodAround('quarter', day(0), -1);
  const students = [
    await backend.make.student({ fullName: 'Awa Ba' }),
    await backend.make.student({ fullName: 'Oumar Sy', gender: 'male' }),
  ];
  const course = await holdCourse(backend, [from], students, { title: 'Smoking fish' });
  await attachToCourse(backend.admin, course, { kind: 'signedSheet' }).expect(201);
  await backend.admin.post(`/courses/${course.id}/archive`).expect(200);
  const { press, choose, write, open, confirm, sees } = personAt(page, translator('en'), BY_POINTER);
  const button = (name) => page.getByRole('button', { name });
  await signIn(page, backend, 'admin');

  await page.goto('/settings/projects');
  await press('projects.add');
  await write('field.name', 'River fund');
  await write('field.startDate', '01/01/2024');
  await press('actions.save');
  await press('projects.addUsual');
  await press('projects.editIndicator', { name: 'People trained' });
  await write(new RegExp(`^${from.slice(0, 4)}`), 'eight');
  await press('actions.save');
  await sees('errors.target_range');
  await write(new RegExp(`^${from.slice(0, 4)}`), '8');
  await confirm('actions.save');
  await press(/^Choose its courses/);
  await choose(/^Smoking fish/, 'checkbox');
  await press('projects.courses.action.unassigned', { count: 1 });
  await sees('projects.courses.none');

  await page.goto('/');
  await press(/^Period report/);
  await press(/^River fund Progress table/);
  await press('reports.earlier');
  await sees('projects.ofTarget', { percent: '25.0%', target: 8 });
  expect(await pdfText(await bytesFrom(button('Download PDF')))).toMatch(/People trained Trained 2 1 2 2 1 2 8 25.0%/);

  await button('1 Women, This period').first().click();
  await expect(page.getByRole('row')).toHaveText([/Papers on file/, /Awa Ba.*Smoking fish.*1 of 1.*1.? signed sheet/]);
  const evidence = await zipEntries(await bytesFrom(button('Evidence (ZIP)')));
  expect(evidence.at(-1).name).toMatch(/Smoking fish\/Signed sheet 1\.jpg$/);

  await page.goBack();
  await press('reports.keep');
  await sees('proof.same');
  const kept = page.url();
  await page.goto(`/students/${students[0].id}`);
  await press('actions.delete');
  await expect(page.getByRole('dialog')).toContainText(/counted in a kept report.*an archived course/s);
  await confirm('actions.delete');
  await expect.poll(async () => (await backend.admin.get(`/students/${students[0].id}`)).status).toBe(404);
  await page.goto(kept);
  await open(/^People trained · This period Reported 2, today 1/);
  await expect(page.getByRole('row').last()).toHaveText(/A deleted student.*Smoking fish.*Deleted from the register/);
});
