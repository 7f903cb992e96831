import { translator } from '../common/locales/index.js';
import { bodyOf } from '../dev/apiClient.js';
import { TEST_PASSWORD } from '../dev/logins.js';
import { day } from '../dev/records.js';
import { expect, PHONE, signIn, test } from './support/fixtures.js';
import { layoutFaultsOf, waitForScreen } from './support/inspection.js';
import { measureText } from './support/measureText.js';

const ARABIC_NAME = 'مريم منت الشيخ';
const LONG_ADDRESS = 'mohamedou.ould.abderrahmane.coordination@programmepeche.example.org';

test('the inspection sees torn, broken and spilt text, and passes isolated values', async ({ page }) => {
  const faultsIn = async (dir, ...blocks) => {
    const html = blocks.map(([text, style]) => `<div dir="auto" style="${style ?? ''}">${text}</div>`);
    await page.setContent(`<html dir="${dir}">${html.join('')}</html>`);
    return (await page.evaluate(measureText)).map((fault) => fault.split(':')[0]);
  };

  expect(
    await faultsIn(
      'ltr',
      [`${ARABIC_NAME} · 8 janv. 2027`],
      [`\u200E\u2068${ARABIC_NAME}\u2069 · 8 janv. 2027`],
      ['Homme', 'width: 30px; overflow-wrap: break-word'],
      [LONG_ADDRESS, 'width: 200px; background: white'],
    ),
  ).toEqual(['Out of reading order', 'Broken across lines', 'Leaves its box']);
  expect(
    await faultsIn(
      'rtl',
      ['الهاتف · 22 33 44 5'],
      ['الهاتف · \u206822 33 44 5\u2069'],
      ['<span dir="auto">اضغط </span><span dir="auto">حفظ</span>'],
    ),
  ).toEqual(['Out of reading order', 'Out of reading order']);
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('Arabic names leave dates whole, and long words stay whole and inside', async ({ page, backend }) => {
    const { admin, make, sessions } = backend;
    const me = await bodyOf(admin.get(`/users/${sessions.admin.user.id}`));
    await bodyOf(admin.put(`/users/${me.id}`, { ...me, name: ARABIC_NAME }));
    const user = await bodyOf(
      admin.post('/users', { name: 'Mohamedou', email: LONG_ADDRESS, role: 'clerk', password: TEST_PASSWORD }),
    );
    const { village } = await make.place(['Brakna', 'Boghé', 'Dar El Barka', 'دار السلام']);
    await make.teacher({ qualifications: ['BTS Pêche'] });
    const student = await make.student();
    await make.student({ fullName: 'Mouhamadoulmoustapha Wade', gender: 'male', villageId: village.id });
    const course = await make.course({ title: 'Commercialisation', villageId: village.id });
    await bodyOf(admin.post('/reports/kept', { from: day(-90), to: day(0) }));
    await signIn(page, backend, 'admin');

    const DESKS = [900, 1024];
    // A phone's browser at 115%, 130% and 150%.
    const ZOOMED = [313, 277, 240];
    for (const [address, landmark, widths = [PHONE.width]] of [
      ['/history', ARABIC_NAME],
      ['/reports/kept', ARABIC_NAME],
      [`/courses/${course.id}/enroll`, village.name],
      [`/settings/users/${user.id}`, 'Rôle'],
      ['/settings/users', LONG_ADDRESS, [PHONE.width, ...DESKS]],
      ['/students', village.name, DESKS],
      ['/courses', village.name, DESKS],
      ['/reports', 'Participation', ZOOMED],
      ['/history?entity=teachers', 'Qualifications', ZOOMED],
      [`/students/${student.id}`, 'Engagement', ZOOMED.slice(0, 2)],
    ]) {
      await page.goto(address);
      for (const width of widths) {
        await page.setViewportSize({ ...PHONE, width });
        await expect(page.getByRole('navigation')).toHaveCount(DESKS.includes(width) ? 1 : 0);
        await expect(page.getByText(landmark).first()).toBeVisible();
        expect(await page.evaluate(measureText), `${address} at ${width} px`).toEqual([]);
      }
    }
  });
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-MR', viewport: PHONE });

  test('every step of Help reads from right to left', async ({ page, backend }) => {
    await signIn(page, backend, 'admin');
    await page.goto('/help');
    await waitForScreen(page, translator('ar'));
    await page.locator('[aria-expanded]').evaluateAll((topics) => topics.forEach((topic) => topic.click()));
    await expect(page.locator('[aria-expanded]').last()).toHaveAttribute('aria-expanded', 'true');
    expect(await layoutFaultsOf(page)).toEqual([]);
  });
});
