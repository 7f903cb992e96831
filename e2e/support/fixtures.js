import { test as base, expect } from '@playwright/test';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { TEST_PASSWORD, TEST_USERS } from '../../dev/logins.js';
import { recordMaker } from '../../dev/records.js';
import { startStandIn } from '../../dev/standIn.js';

export { expect };

export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1280, height: 800 };

export const submitLogin = async (page, role) => {
  await page.getByTestId('email').fill(TEST_USERS[role].email);
  await page.getByTestId('password').fill(TEST_PASSWORD);
  await page.getByTestId('password').press('Enter');
};

/** Signs in through the screen, in whichever language the browser asks for, and waits for the dashboard. */
export const signIn = async (page, backend, role) => {
  await page.goto(`${backend.url}/sign-in`);
  await submitLogin(page, role);
  await page.waitForURL(`${backend.url}/`);
};

/** Polls the server, since a queued save reaches it a moment after the screen moves on. */
export const expectStored = (backend, path) => expect.poll(() => bodyOf(backend.admin.get(path)));

/** Each test has a backend of its own, with an `admin` client and `make`, and fails on an uncaught error in the page. */
export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  backend: async ({}, provide) => {
    const standIn = await startStandIn();
    const admin = apiClient(standIn.url, standIn.sessions.admin.token);
    await provide({ ...standIn, admin, make: recordMaker(admin) });
    await standIn.stop();
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});
