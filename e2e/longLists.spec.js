import { button, listedNames, shown } from './support/controls.js';
import { markOf } from './support/coursePages.js';
import { DESK, expect, PHONE, signIn, submitLogin, test } from './support/fixtures.js';

const addPeople = (backend, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => backend.make.student({ fullName: `Awa ${100 + index}` })));

/** Turns the wheel far past what is drawn, again and again, until `target` is in sight. */
const flingTo = (page, target, distance) =>
  expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('a fling reaches both ends of a long sheet, which drops far rows but no mark', async ({ page, backend }) => {
    const course = await backend.make.course({ capacity: 120, students: await addPeople(backend, 120) });
    const present = (fullName) => markOf(page, { fullName }, 'Present');
    await signIn(page, backend, 'clerk');
    await page.goto(`/courses/${course.id}/attendance`);
    await present('Awa 100').click();
    await page.getByRole('searchbox').focus();

    await flingTo(page, present('Awa 219'), 100_000);
    await expect(present('Awa 100')).toHaveCount(0);
    await flingTo(page, present('Awa 100'), -100_000);
    await expect(present('Awa 100')).toBeChecked();
  });

  test('a list behind a record is out of the keyboard’s reach, and Back finds it in place', async ({
    page,
    backend,
  }) => {
    await addPeople(backend, 60);
    await signIn(page, backend, 'viewer');
    await page.getByRole('tab', { name: 'Students' }).click();
    // It must go on growing after each way of being covered.
    await shown(page, 'Awa 100').click();
    await button(page, 'Back').click();
    for (const name of ['Courses', 'Students']) await page.getByRole('tab', { name }).click();
    await shown(page, 'Awa 101').hover();
    await flingTo(page, shown(page, 'Awa 159'), 100_000);
    await shown(page, 'Awa 159').click();
    await expect(page.getByRole('heading', { name: 'Awa 159' })).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);

    await button(page, 'Back').press('Shift+Tab');
    await expect(page.locator(':focus')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(button(page, /^Awa 159/)).toBeInViewport();
  });

  test('a course opened from its list has its evaluations, and unfolds to its whole roll', async ({
    page,
    backend,
  }) => {
    const teacher = await backend.make.teacher();
    const course = await backend.make.course({ leadTeacherId: teacher.id, students: await addPeople(backend, 20) });
    await backend.admin.put(`/courses/${course.id}/evaluations/${teacher.id}`, { score: 4 });
    await signIn(page, backend, 'clerk');
    await page.getByText('Up to date').waitFor();
    await page.getByRole('tab', { name: 'Courses' }).click();
    await shown(page, course.title).click();

    await button(page, 'Show more (14)').click();
    await page.getByRole('searchbox').fill('119');
    await expect(button(page, /^Awa/)).toHaveText([/Awa 119/]);
    await page.getByRole('tab', { name: 'Teachers' }).click();
    await expect(page.getByRole('img', { name: '4 out of 5' })).toBeVisible();
  });
});

test.describe('at a desk with no copy of the register', () => {
  test.use({ viewport: DESK, serviceWorkers: 'block' });

  test('a page that fails to come says so, and is asked for again only by the user', async ({ page, backend }) => {
    await addPeople(backend, 60);
    const failure = { status: 500, headers: { 'Sanara-Time': String(Date.now()) }, json: { code: 'server_error' } };
    let tries = 0;
    await page.route(/\/api\/students\?.*page=2/, (route) =>
      ++tries === 1 ? route.fulfill(failure) : route.continue(),
    );
    await page.goto('/students');
    await page.getByRole('checkbox', { name: /shared computer/ }).click();
    await submitLogin(page, 'clerk');
    await listedNames(page).first().hover();

    await flingTo(page, button(page, 'Try again'), 100_000);
    expect(tries).toBe(1);
    await button(page, 'Try again').click();
    await flingTo(page, shown(page, 'Awa 159'), 100_000);
  });
});
