import { readdirSync } from 'node:fs';
import { translator } from '../common/locales/index.js';
import { TEST_PASSWORD } from '../dev/logins.js';
import { DESK, expect, PHONE, signIn, submitLogin, test } from './support/fixtures.js';
import { faultsOf, layoutFaultsOf, waitForScreen } from './support/inspection.js';
import { READERS } from './support/readers.js';
import { fillScreens, NEW_PASSWORD_SCREEN, SIGNED_OUT_SCREENS, signedInScreens } from './support/screens.js';

test('every route of the app is among the inspected screens', () => {
  const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.jsx') && !file.includes('_layout'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(\/?index)?\.jsx$/g, '')}`);
  const anyIds = new Proxy({}, { get: () => '[id]' });
  const inspected = [...SIGNED_OUT_SCREENS, NEW_PASSWORD_SCREEN, ...signedInScreens(anyIds)];
  const routeOf = (address) => address.split('?')[0].replace(/^\/to-do\/\w+/, '/to-do/[line]');

  expect([...new Set(inspected.map(routeOf))].sort()).toEqual(routes.sort());
});

const COLOUR_SCHEMES = { ar: 'light', fr: 'dark' };

for (const { language, browser } of READERS) {
  test.describe(`in ${language} at ${browser.viewport.width} px`, () => {
    test.use({ ...browser, colorScheme: COLOUR_SCHEMES[language] });

    test('every screen is accessible, translated, large enough to touch and within its width', async ({
      page,
      backend,
    }) => {
      test.setTimeout(900_000);
      const t = translator(language);
      const ids = await fillScreens(backend);
      const faults = [];
      const note = (fault) => faults.push(`${new URL(page.url()).pathname} ${fault}`);
      page.on('console', (message) => message.type() === 'error' && note(message.text()));
      const inspect = async (address) => {
        await page.goto(address);
        await waitForScreen(page, t);
        (await faultsOf(page)).forEach(note);
      };

      for (const address of SIGNED_OUT_SCREENS) await inspect(address);
      await signIn(page, backend, 'admin');
      await page.getByText(t('sync.badge.upToDate'), { exact: true }).waitFor({ timeout: 60_000 });
      for (const address of signedInScreens(ids)) await inspect(address);

      await page.evaluate(() => localStorage.clear());
      await backend.admin.post(`/users/${ids.user}/password`, { password: TEST_PASSWORD });
      await page.goto('/sign-in');
      await submitLogin(page, 'clerk');
      await page.waitForURL(NEW_PASSWORD_SCREEN);
      await inspect(NEW_PASSWORD_SCREEN);

      expect(faults).toEqual([]);
    });
  });
}

test.describe('in French, whose words are the longest, on a phone', () => {
  test.use({ locale: 'fr-FR', viewport: PHONE });

  test('every screen keeps its words whole and within its width', async ({ page, backend }) => {
    test.setTimeout(900_000);
    const t = translator('fr');
    const ids = await fillScreens(backend);
    await signIn(page, backend, 'admin');
    await page.getByText(t('sync.badge.upToDate'), { exact: true }).waitFor({ timeout: 60_000 });
    const faults = [];
    for (const address of signedInScreens(ids)) {
      await page.goto(address);
      await waitForScreen(page, t);
      faults.push(...(await layoutFaultsOf(page)).map((fault) => `${address} ${fault}`));
    }
    expect(faults).toEqual([]);
  });
});

test('the sidebar marks the section that a screen is opened from', async ({ page, backend }) => {
  const student = await backend.make.student();
  await page.setViewportSize(DESK);
  await signIn(page, backend, 'admin');

  for (const [address, section] of [
    ['/reports', 'Reports'],
    ['/import/students', 'Students'],
    [`/history?studentId=${student.id}`, 'Students'],
    ['/history', 'Settings'],
    ['/help', 'Settings'],
  ]) {
    await page.goto(address);
    await expect(page.locator('[aria-current=page]')).toContainText(section);
  }
});

test('neither a newly opened page nor an input inside its box draws a focus ring', async ({ page, backend }) => {
  await signIn(page, backend, 'viewer');
  await page.goto('/help');
  await expect(page.locator(':focus')).toHaveCSS('outline-width', '0px');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Back' })).toHaveCSS('outline-width', '2px');
  await page.getByRole('searchbox').focus();
  await expect(page.getByRole('searchbox')).toHaveCSS('outline-width', '0px');
});
