import { signIn } from './fixtures.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const openCourse = async (page, backend, role, course) => {
  await signIn(page, backend, role);
  await page.getByText('Up to date').waitFor();
  await page.goto(`/courses/${course.id}`);
};
