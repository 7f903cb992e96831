// Retakes the README's pictures from the demo programme. Run `npm run build` first.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { translator } from '../common/locales/index.js';
import { chromiumPath } from '../e2e/support/chromium.js';
import { DESK, PHONE, signIn } from '../e2e/support/fixtures.js';
import { waitForScreen } from '../e2e/support/inspection.js';
import { apiClient, bodyOf } from './apiClient.js';
import { addDemoProgramme } from './demoProgramme.js';
import { day } from './records.js';
import { startStandIn } from './standIn.js';

const SETTLING_MS = 1500;

const standIn = await startStandIn();
const admin = apiClient(standIn.url, standIn.sessions.admin.token);
await addDemoProgramme(admin);
const course = (await bodyOf(admin.get('/courses'))).items.findLast(({ status }) => status === 'active');

const PICTURES = [
  ['dashboard', 'en', PHONE, '/'],
  ['course', 'fr', PHONE, `/courses/${course.id}?tab=sessions`],
  ['attendance', 'ar', PHONE, `/courses/${course.id}/attendance?sessionDate=${day(-1)}`],
  ['students', 'en', DESK, '/students'],
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [name, locale, viewport, address] of PICTURES) {
  const page = await browser.newPage({ locale, viewport, deviceScaleFactor: 1.5 });
  await signIn(page, standIn, 'clerk');
  await page.getByText(translator(locale)('sync.badge.upToDate')).waitFor();
  await page.goto(standIn.url + address);
  await waitForScreen(page, translator(locale));
  await page.waitForTimeout(SETTLING_MS);
  await page.screenshot({ path: fileURLToPath(new URL(`../docs/images/${name}.png`, import.meta.url)) });
}
await browser.close();
await standIn.stop();
