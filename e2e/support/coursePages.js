import { signIn } from './fixtures.js';

export const openCourse = async (page, backend, role, course) => {
  await signIn(page, backend, role);
  await page.getByText('Up to date').waitFor();
  await page.goto(`/courses/${course.id}`);
};

export const markOf = (page, student, mark) =>
  page.getByRole('radiogroup', { name: student.fullName }).getByRole('radio', { name: mark });
