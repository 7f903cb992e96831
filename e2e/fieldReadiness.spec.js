import { button, press } from './support/controls.js';
import { expect, expectStored, signIn, test } from './support/fixtures.js';
import { getReadyForField, rename } from './support/offline.js';

const READY = 'Ready for the field';

test('a device whose storage is full is not ready, and still sends what it holds', async ({
  backend,
  playwright,
}, testInfo) => {
  const student = await backend.make.student();
  // A private window keeps its files in memory.
  const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('phone'));
  const [page] = context.pages();
  await getReadyForField(page, backend);
  await context.setOffline(true);
  await rename(page, backend, student, 'Awa Sow');

  const browser = await context.newCDPSession(page);
  const origin = backend.url;
  await page.goto(`${origin}/sync`);
  await expect(page.getByText(READY)).toBeVisible();
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage - 2 * 1024 * 1024 });
  await page.reload();
  await expect(page.getByText('This device’s storage is full')).toBeVisible();
  await expect(page.getByText(READY)).toBeHidden();
  await expect(page.getByText('1 change to send')).toBeVisible();

  await context.setOffline(false);
  await expectStored(backend, `/students/${student.id}`).toMatchObject({ fullName: 'Awa Sow' });
  await expect(page.getByText('1 change to send')).toBeHidden();

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await press(page, 'Sync now');
  await expect(page.getByText(READY)).toBeVisible();
  await context.close();
});

test('a first download says how much is left, and the dashboard draws no bar before its name', async ({
  page,
  backend,
}) => {
  await backend.make.students(30);
  let giveSignal;
  const signalIsBack = new Promise((resolve) => (giveSignal = resolve));
  await page.context().route(/api\/(changes|reference)/, async (route) => {
    const url = route
      .request()
      .url()
      .replace(/limit=\d+/, 'limit=2');
    if (/cursor|reference/.test(url)) return signalIsBack.then(() => route.continue());
    return route.continue({ url });
  });
  await signIn(page, backend, 'clerk');
  await expect(page.getByText('Students by specialty')).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: /^\W*30\W*$/ })).toBeHidden();
  await page.getByText(/Downloading/).click();
  await expect(page.getByText(/Records left: \W?3\d/)).toBeVisible();

  giveSignal();
  await expect(page.getByText(READY)).toBeVisible({ timeout: 45_000 });
});

test('a tab of Safari is not ready until it is installed, and says to sync first', async ({ page, backend }) => {
  const student = await backend.make.student();
  await getReadyForField(page, backend);
  await page.addInitScript(() => Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }));
  await page.reload();
  await expect(page.getByText('then Add to Home Screen')).toBeVisible();
  await expect(page.getByText(READY)).toBeHidden();

  await page.context().setOffline(true);
  await rename(page, backend, student, 'Awa Sow');
  await page.goto('/sync');
  await expect(page.getByText('Sync first, then install')).toBeVisible();
});

test('Install is offered when the browser allows it, and an app older than the server asks to be updated', async ({
  page,
  backend,
}) => {
  await page
    .context()
    .route('**/api/changes*', (route) =>
      route.continue({ headers: { ...route.request().headers(), 'sanara-app': '0.1.0' } }),
    );
  await signIn(page, backend, 'clerk');
  await page.getByText('Sanara needs updating').click();
  await expect(page.getByText('The server has a newer version')).toBeVisible();

  await page.evaluate(() => {
    const prompt = async () => (document.title = 'Asked');
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await press(page, 'Install');
  await expect(page).toHaveTitle('Asked');
  await expect(button(page, 'Install')).toBeHidden();
});
