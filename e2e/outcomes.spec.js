import { translator } from '../common/locales/index.js';
import { bodyOf } from '../dev/apiClient.js';
import { endedCourse } from '../dev/endedCourse.js';
import { day } from '../dev/records.js';
import { expect, expectStored, PHONE, test } from './support/fixtures.js';
import { bannerOf, getReadyForField, unlock } from './support/offline.js';
import { BY_POINTER, personAt } from './support/person.js';

const t = translator('en');

test.use({ viewport: PHONE });

test('a village is visited and kits are handed out with no signal, and the story tells it', async ({
  page,
  backend,
}) => {
  const course = await endedCourse(backend.make, {
    'Awa Sy': 'p',
    'Binta Ba': 'p',
    'Coumba Ly': 'p',
    'Demba Sow': 'a',
  });
  await bodyOf(backend.admin.put('/settings', { followUpEnabled: true, followUpDays: 1 }));
  await bodyOf(backend.admin.post('/items', { name: 'Gill net' }));
  const me = personAt(page, t, BY_POINTER);
  const card = (name) => page.getByRole('group', { name });
  const answer = (name, key) => card(name).getByRole('radio', { name: t(key), exact: true });
  await getReadyForField(page, backend, 'clerk');
  await page.context().setOffline(true);

  await page.goto('/follow-ups');
  await page.getByText('Breun').click();
  await answer('Awa Sy', 'visitOutcome.interviewed').click();
  await answer('Binta Ba', 'visitOutcome.notFound').click();
  await me.press(/^Save the visits/);
  await me.sees('errors.required');
  await answer('Awa Sy', 'shell.yes').click();
  await me.press(/^Save the visits/);
  await expect(card('Awa Sy')).toBeHidden();
  await expect(card('Binta Ba')).toContainText('Not found on');
  await expect(answer('Binta Ba', 'visitOutcome.notFound')).not.toBeChecked();

  await page.goto(`/courses/${course.id}`);
  await me.press('kits.title');
  await me.press('kits.handOver');
  await me.press(/^Hand over \(3\)/);
  await me.press('kits.handOver');
  await me.press('kits.group.nobody');
  await page.getByRole('checkbox', { name: /^Awa Sy.*Already received/ }).click();
  await me.press(/^Hand over \(1\)/);
  await me.confirm('kits.again.confirm');
  await expect(page.getByText('3 people · Quantity: 4')).toBeVisible();

  await page.goto(`/students/${course.students[0].id}`);
  await expect(page.getByRole('button', { name: /^Gill net/ })).toHaveCount(2);
  await me.press(/^Follow-up visit/);
  await me.press('followUps.addNote');
  await me.write('field.note', 'Mends nets for pay');
  await me.confirm('actions.save');
  await expect(page.getByRole('button', { name: /Mends nets for pay/ })).toBeVisible();

  await page.context().setOffline(false);
  await expectStored(backend, `/follow-ups?studentId=${course.students[0].id}`).toMatchObject({
    items: [{ applying: true, note: 'Mends nets for pay' }],
  });
  await expectStored(backend, '/handovers').toMatchObject({ total: 4 });
  await expectStored(backend, '/double-handovers').toMatchObject({ total: 0 });
});

test('a round that was begun by a wrong clock waits for its date, though the signal returns before Save', async ({
  page,
  context,
  backend,
}) => {
  const students = await backend.make.students(1);
  const course = await backend.make.course({ students, startDate: day(-10), endDate: day(-10) });
  await backend.make.session(course, day(-10), students, ['present']);
  await bodyOf(backend.admin.put('/settings', { followUpEnabled: true, followUpDays: 1 }));
  const me = personAt(page, t, BY_POINTER);
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() - 2 * 86_400_000);
  await page.goto('/follow-ups');
  await unlock(page);
  await me.press(/^Not now/);
  await page.getByText('Breun').click();
  await me.choose('visitOutcome.notFound');

  await Promise.all([page.waitForResponse(/changes/), context.setOffline(false)]);
  await me.press(/^Save the visits/);
  await expect(bannerOf(page)).toContainText('1 needs review');
  await bannerOf(page).click();
  await me.press(/^Confirm the date/);
  await expectStored(backend, '/follow-ups').toMatchObject({ items: [{ visitDate: day() }] });
});
