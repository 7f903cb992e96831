import { expect, test } from './support/fixtures.js';
import { getReadyForField } from './support/offline.js';

// Runs in a worker, as the SQLite of a page that is slow to close.
const holdFiles = async function hold(folder) {
  for await (const entry of (folder ?? (await navigator.storage.getDirectory())).values()) {
    if (entry.kind === 'directory') await hold(entry);
    else while (!self[entry.name]) self[entry.name] = await entry.createSyncAccessHandle().catch(() => null);
  }
};

// The worker above is not one of the site's own files.
test.use({ bypassCSP: true });

test('a reload waits for the page before it to let go of the register', async ({ page, context, backend }) => {
  await getReadyForField(page, backend);
  await page.goto('/verify');
  await page.evaluate(
    (source) =>
      new Promise((resolve) => {
        window.holder = new Worker(URL.createObjectURL(new Blob([`(${source})().then(() => postMessage(null))`])));
        window.holder.onmessage = () => resolve();
      }),
    String(holdFiles),
  );

  const reloaded = await context.newPage();
  await Promise.all([reloaded.waitForEvent('worker'), reloaded.goto('/sync')]);
  await reloaded.waitForTimeout(2000);
  await page.close();
  await expect(reloaded.getByText('Ready for the field')).toBeVisible();
});
