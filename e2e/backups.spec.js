import { checkArchive, withArchive } from '../backend/services/backups/readArchive.js';
import { TEST_PASSWORD } from '../dev/logins.js';
import { downloadBy } from './support/files.js';
import { expect, signIn, test } from './support/fixtures.js';

test('an administrator sees why a snapshot failed, takes it again, stores the key and downloads an archive', async ({
  page,
  backend,
}) => {
  await backend.make.students(2);
  backend.site.log.silent = true;
  backend.site.config.snapshotReserveMb = 1e9;
  await signIn(page, backend, 'admin');
  await page.goto('/settings/backups');

  await page.getByRole('button', { name: 'Take it now' }).click();
  await expect(page.getByText('The server’s disk is nearly full.')).toBeVisible();
  backend.site.config.snapshotReserveMb = 0;
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Last taken just now')).toBeVisible();
  await expect(page.getByText('2 students · 0 documents')).toBeVisible();

  const button = (name) => page.getByRole('button', { name });
  await expect(button('Download a full backup')).toHaveCount(0);
  await button('Set up the key').click();
  await page.getByLabel('Your password').fill('a guess');
  await button('Continue').click();
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await page.getByLabel('Your password').fill(TEST_PASSWORD);
  await button('Continue').click();
  const key = (await page.getByTestId('recoveryKey').textContent()).replace(/\s/g, '');
  expect((await downloadBy(page, () => button('Page to print').click())).suggestedFilename()).toBe('Recovery key.pdf');
  await expect(button('Encrypt the backups')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'The key is stored in a safe place' }).click();
  await button('Encrypt the backups').click();

  const download = await downloadBy(page, () => button('Download a full backup').click());
  expect(download.suggestedFilename()).toMatch(/\.zip\.age$/);
  const checked = (archive) => checkArchive(archive).then(() => archive);
  const { header, recoveryKey } = await withArchive(await download.path(), checked, { keys: [key] });
  expect([header.tables.students.rows, recoveryKey]).toEqual([2, key]);
});
