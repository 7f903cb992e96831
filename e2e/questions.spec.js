import { translator } from '../common/locales/index.js';
import { DESK, expect, expectStored, signIn, test } from './support/fixtures.js';
import { BY_POINTER, personAt } from './support/person.js';

test.use({ viewport: DESK });

test('questions are set up, answered with no signal beside a colleague, and filter the students', async ({
  page,
  context,
  backend,
}) => {
  const awa = await backend.make.student({ fullName: 'Awa Ba' });
  await backend.make.student({ fullName: 'Oumar Sy' });
  const { press, choose, write, select, confirm, sees } = personAt(page, translator('en'), BY_POINTER);
  await signIn(page, backend, 'admin');

  await page.goto('/settings/questions');
  for (const name of ['Has a disability', 'Heads a household', 'Household size']) {
    await press('questions.addNamed', { name });
    await expect(page.getByRole('button', { name: `Move up “${name}”` })).toBeVisible();
  }
  await press('questions.add');
  await write('questions.wording', 'Main gear');
  await select('field.type', 'A choice');
  await press('actions.save');
  await sees('errors.choices_needed');
  await write(/^Choice 1$/, 'Gill net');
  await write(/^Choice 2$/, 'Longline');
  await confirm('actions.save');

  await page.goto(`/students/${awa.id}/edit`);
  await press('questions.more');
  await context.setOffline(true);
  const [disability, head, size, gear] = (await backend.admin.get('/questions')).body.items;
  await backend.admin
    .put(`/students/${awa.id}`, { updatedAt: awa.updatedAt, answers: { [disability.id]: false } })
    .expect(200);
  await choose('shell.yes');
  await select(/^Main gear/, 'Longline');
  await write(/^Household size/, 'seven');
  await press('actions.save');
  await sees('errors.answer_number');
  await write(/^Household size/, '٧');
  await press('actions.save');
  await expect(page).toHaveURL(`/students/${awa.id}`);
  await context.setOffline(false);
  const answers = { [disability.id]: false, [head.id]: true, [size.id]: 7, [gear.id]: gear.choices[1].id };
  await expectStored(backend, `/students/${awa.id}`).toMatchObject({ answers });

  await page.goto('/students');
  await press('field.answers');
  await press(/^Main gear: Not asked/);
  await confirm('actions.done');
  await expect(page.getByRole('row')).toHaveText([/Name/, /Oumar Sy/]);
});
