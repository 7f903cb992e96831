import { pdfText } from '../backend/__tests__/support/files.js';
import { day } from '../dev/records.js';
import { bytesFrom } from './support/files.js';
import { expect, signIn, test } from './support/fixtures.js';

test('the quarter’s report opens from the dashboard, names its people, downloads and is kept', async ({
  page,
  backend,
}) => {
  const students = [
    await backend.make.student({ fullName: 'Awa Ba' }),
    await backend.make.student({ fullName: 'Oumar Sy', gender: 'male' }),
  ];
  await backend.make.session(await backend.make.course({ students }), day(0), students, ['present', 'present']);
  await signIn(page, backend, 'clerk');

  await page.getByRole('button', { name: /^Period report/ }).click();
  await page.getByRole('button', { name: '1 Woman' }).click();
  await expect(page.getByText('Awa Ba')).toBeVisible();
  await expect(page.getByText('Oumar Sy')).toHaveCount(0);
  await page.goBack();
  await page.getByRole('button', { name: 'Men 1', exact: true }).click();
  await expect(page.getByText('Oumar Sy')).toBeVisible();
  await page.goBack();

  const pdf = await bytesFrom(page.getByRole('button', { name: 'Download PDF' }));
  expect(await pdfText(pdf)).toMatch(/2 People 1 Woman/);

  await page.getByRole('button', { name: 'Keep this report' }).click();
  await page.waitForURL(/reports\/kept\/./);
  await backend.admin.delete(`/students/${students[0].id}`).expect(204);
  await page.reload();
  await expect(page.getByRole('button', { name: 'People Reported 2, today 1' })).toBeVisible();
  await expect(page.getByText('People', { exact: true }).nth(1).locator('..')).toMatchAriaSnapshot('- text: 2 People');
  await page.getByRole('button', { name: 'See today’s figures' }).click();
  await expect(page.getByRole('button', { name: '1 Person', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Earlier period' }).click();
  await expect(page.getByText('Nobody attended in this period')).toBeVisible();
});
