import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';
import { courseStatus } from '../../common/rules/courses.js';
import AttendanceScreen from '../app/courses/[id]/attendance';
import GridScreen from '../app/courses/[id]/grid';
import DayWatch from '../components/shell/DayWatch';
import Overlays from '../components/ui/overlays/Overlays';
import { useToday } from '../hooks/useToday';
import { queryClient } from '../stores/queryClient';
import { read, saveAll } from '../stores/register';

jest.mock('../stores/register', () => ({ read: jest.fn(), saveAll: jest.fn() }));
jest.mock('../hooks/useCan', () => ({ useCan: () => true }));
jest.mock('../hooks/useDraft', () => ({ useDraft: () => false }));
jest.mock('../hooks/useToday', () => ({ useToday: require('zustand').create(() => '') }));

const COURSE = { id: 'pond', title: 'Ponds', startDate: '2027-01-04', endDate: '2027-01-09' };
const READS = {
  '/settings': {},
  '/reference': { regions: [], cooperatives: [], specialties: [], subjects: [] },
  '/courses/:id/enrollments': { items: ['Awa', 'Baba'].map((name) => ({ studentId: name, fullName: name })) },
};

const press = async (text) => {
  const target = await screen.findByText(text);
  // A handler's promise is not awaited: it may be waiting for the next press.
  await act(async () => void fireEvent.press(target));
};

const mark = (name, word) => fireEvent.press(within(screen.getByLabelText(name)).getByRole('radio', { name: word }));

const savedRollCall = () => saveAll.mock.lastCall[0][0][1];

const openRollCallOn = (today, reads = {}, page = 'attendance') => {
  queryClient.clear();
  read.mockImplementation(async (route) =>
    route === '/courses/:id'
      ? { ...COURSE, status: courseStatus(COURSE, useToday.getState()) }
      : (reads[route] ?? READS[route] ?? { items: [] }),
  );
  saveAll.mockReset().mockResolvedValue([{ queued: true }]);
  useToday.setState(today);
  renderRouter(
    {
      _layout: () => (
        <QueryClientProvider client={queryClient}>
          <Stack screenOptions={{ headerShown: false }} />
          <Overlays />
          <DayWatch />
        </QueryClientProvider>
      ),
      'courses/[id]/index': () => null,
      'courses/[id]/attendance': AttendanceScreen,
      'courses/[id]/grid': GridScreen,
    },
    { initialUrl: `/courses/pond/${page}` },
  );
};

test('a roll call keeps the date that it took from the clock, even past midnight, and says so', async () => {
  openRollCallOn('2027-01-06');
  await press('All present');
  await act(async () => useToday.setState('2027-01-07'));
  mark('Baba', 'Absent');
  await press('Save');

  expect(savedRollCall()).toMatchObject({
    sessionDate: '2027-01-06',
    dateFromClock: { at: expect.any(String), offset: 0 },
    records: [{ status: 'present' }, { status: 'absent', marked: true }],
  });
  await waitFor(() => expect(screen).toHavePathname('/courses/pond'));
});

test('marks moved to a chosen date no longer depend on the clock', async () => {
  openRollCallOn('2027-01-06');
  await press('All present');
  await press('6 Jan 2027');
  await press('Tue 5 Jan');
  await press('Move them to 5 Jan 2027');
  await screen.findByText('2 present');
  await press('Save');

  expect(savedRollCall()).toMatchObject({ sessionDate: '2027-01-05', dateFromClock: false });
});

test('a course left open overnight starts on its first day', async () => {
  openRollCallOn('2027-01-03');
  await screen.findByText('Attendance can be taken from 4 Jan 2027.');
  await act(async () => useToday.setState('2027-01-04'));

  expect(await screen.findByLabelText('Session date: 4 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('All present')).toBeOnTheScreen();
});

test('a save that fails keeps every mark on the screen', async () => {
  openRollCallOn('2027-01-06');
  saveAll.mockRejectedValue({ code: 'no_connection' });
  await press('All present');
  await press('Save');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('2 present')).toBeOnTheScreen();
});

test('correcting a saved session leaves someone who joined later unrecorded', async () => {
  const items = [{ studentId: 'Awa', status: 'absent', marked: true, updatedAt: 'then' }];
  openRollCallOn('2027-01-06', { '/courses/:id/attendance': { items } });
  expect(await screen.findByText('Not recorded')).toBeOnTheScreen();
  mark('Awa', 'Present');
  await press('Save');

  expect(savedRollCall().records).toMatchObject([{ studentId: 'Awa', status: 'present' }]);
});

test('during a search, All present marks those shown and says how many', async () => {
  const items = [...'abcdefghijklm'].map((id, place) => ({
    studentId: id,
    fullName: `${place < 2 ? 'Sow' : 'Ba'} ${id}`,
  }));
  openRollCallOn('2027-01-06', { '/courses/:id/enrollments': { items } });
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Sow');
  await press('All present (2)');
  await press('Save');

  expect(savedRollCall().records.filter((row) => row.marked)).toMatchObject([{ studentId: 'a' }, { studentId: 'b' }]);
});

test('with no keyboard, a press brings the grid’s cursor, and each further one gives the next mark', async () => {
  openRollCallOn('2027-01-06', {}, 'grid');
  for (const name of [/^Awa/, /^Baba/, /^Baba/, /^Baba/, /^Baba/]) fireEvent.press(await screen.findByLabelText(name));
  await press('Save');

  expect(saveAll).toHaveBeenCalledTimes(1);
  expect(savedRollCall()).toMatchObject({
    sessionDate: '2027-01-04',
    records: [{ status: 'present' }, { status: 'excused' }],
  });
});
