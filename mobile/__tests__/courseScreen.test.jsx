import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import CourseScreen from '../app/courses/[id]/index';
import { useCan } from '../hooks/useCan';
import { queryClient } from '../stores/queryClient';
import { read } from '../stores/register';

jest.mock('../stores/register', () => ({ read: jest.fn() }));
jest.mock('../hooks/useCan');
jest.mock('../components/courses/CourseDetail', () => {
  const { Text } = require('react-native');
  const Title = ({ course }) => <Text>{course.title}</Text>;
  return Title;
});

const COURSE = { id: 'pond', title: 'Ponds' };
const ROLL = '/courses/:id/enrollments';

const openCourse = async ({ mayRead, roll, course = COURSE }) => {
  queryClient.clear();
  useCan.mockReturnValue(mayRead);
  read.mockReset().mockImplementation(async (route) => (route === ROLL ? roll : course));
  const Layout = () => (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
    </QueryClientProvider>
  );
  renderRouter({ _layout: Layout, 'courses/[id]/index': CourseScreen }, { initialUrl: '/courses/pond' });
  await act(() => jest.advanceTimersByTimeAsync(100));
};

test.each(['roll', 'course'])('a course is drawn with its roll when the %s comes last', async (last) => {
  const reads = { course: COURSE, roll: { items: [], total: 0 } };
  let answer;
  await openCourse({ mayRead: true, ...reads, [last]: new Promise((resolve) => (answer = resolve)) });
  expect(screen.queryByText('Ponds')).toBeNull();

  await act(async () => answer(reads[last]));
  expect(screen.getByText('Ponds')).toBeTruthy();
});

test('a viewer of figures only gets the course, and its roll is not asked for', async () => {
  await openCourse({ mayRead: false });
  expect(screen.getByText('Ponds')).toBeTruthy();
  expect(read).not.toHaveBeenCalledWith(ROLL, expect.anything());
});
