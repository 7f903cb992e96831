import { sheetsOf } from '../backend/__tests__/support/files.js';
import { translator } from '../common/locales/index.js';
import { day } from '../dev/records.js';
import { button } from './support/controls.js';
import { bytesFrom } from './support/files.js';
import { DESK, expect, test } from './support/fixtures.js';
import { getReadyForField } from './support/offline.js';
import { BY_POINTER, personAt } from './support/person.js';

test.use({ viewport: DESK, permissions: ['clipboard-read', 'clipboard-write'] });

test('a monitoring lead finds what is missing and who was left out, then takes the data', async ({ page, backend }) => {
  const { make } = backend;
  const students = [await make.student({ fullName: 'Awa Ba' })];
  await make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye']);
  const running = await make.course({ students });
  for (const [session, status] of ['present', 'absent', 'absent'].entries())
    await make.session(running, day(session - 3), students, [status]);
  await make.course({ title: 'Smoking fish', students, endDate: day(-1), plannedSessions: 2 });
  const { press, choose, write, open, confirm, sees, goTo } = personAt(page, translator('en'), BY_POINTER);
  await getReadyForField(page, backend, 'admin');

  await goTo('dashboard');
  for (const text of ['dashboard.start.teacher', 'toDo.line.recoveryKey.title', 'dashboard.trend']) await sees(text);
  await page.context().setOffline(true);
  await press(/^Students who stopped coming/);
  await open(/^Awa Ba/);
  await expect(page).toHaveURL(`/students/${students[0].id}`);
  await page.context().setOffline(false);

  await press('tabs.reports');
  await choose('coverage.title', 'tab');
  await open(/^Gorgol 0 0 0 0 No session yet/);
  await expect(page.getByRole('row', { name: /^Guiraye 0/ })).toBeVisible();

  await choose('dataOut.title', 'tab');
  expect((await sheetsOf(await bytesFrom(button(page, /^Download the workbook/)))).Marks).toHaveLength(4);
  await press('dataKeys.add');
  await write('field.name', 'Ministry');
  await press('actions.save');
  const copied = async (label) => {
    await press('dataKeys.copy', { label });
    return page.evaluate(() => navigator.clipboard.readText());
  };
  const [key, address] = [await copied('Key'), await copied('People')];
  const fetchPeople = () => fetch(address, { headers: { Authorization: `Bearer ${key}` } });
  expect(await (await fetchPeople()).text()).toContain(`${students[0].id},female,1994,Trarza`);
  await confirm('actions.done');
  await press(/^Ministry/);
  await press('dataKeys.uses');
  await expect(page.getByText('people.csv')).toBeVisible();
  await page.goBack();
  await press(/^Ministry/);
  await press('dataKeys.revoke');
  await sees('dataKeys.revokeMessage');
  await press('dataKeys.revoke');
  await sees('dataKeys.revoked');
  expect((await fetchPeople()).status).toBe(401);

  await page.goto(`/reports?from=${day(-9)}&to=${day(0)}`);
  await press('reports.keep');
  await press(/^Courses with rolls missing/);
  await expect(page.getByRole('row', { name: /^Smoking fish.*0 of 2/ })).toBeVisible();
  await page.goBack();
  await press('reports.keep');
  await press('toDo.keepAnyway');
  await page.waitForURL(/reports\/kept\/./);
});
