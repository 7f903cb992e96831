import { checkArchive, withArchive } from '../backend/services/backups/readArchive.js';
import { downloadBy } from './support/files.js';
import { expect, signIn, test } from './support/fixtures.js';

test('an administrator sees why a snapshot failed, takes it again, and downloads a whole archive', async ({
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

  const download = await downloadBy(page, () => page.getByRole('button', { name: 'Download a full backup' }).click());
  await withArchive(await download.path(), async (archive) => {
    await checkArchive(archive);
    expect(archive.header.tables.students.rows).toBe(2);
  });
});
