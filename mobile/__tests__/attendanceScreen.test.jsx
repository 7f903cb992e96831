import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';
import AttendanceScreen from '../app/courses/[id]/attendance';
import Overlays from '../components/ui/Overlays';
import { useToday } from '../hooks/useToday';
import { read, saveAll } from '../stores/register';

jest.mock('../stores/register', () => ({ read: jest.fn(), saveAll: jest.fn() }));
jest.mock('../hooks/useCan', () => ({ useCan: () => true }));
jest.mock('../hooks/useDraft', () => ({ useDraft: () => false }));
jest.mock('../hooks/useToday', () => ({ useToday: jest.fn() }));

const COURSE = { id: 'pond', title: 'Ponds', status: 'active', startDate: '2027-01-04', endDate: '2027-01-09' };
const READS = {
  '/settings': {},
  '/reference': { regions: [], cooperatives: [], specialties: [], subjects: [] },
  '/courses/:id': COURSE,
  '/courses/:id/enrollments': { items: ['Awa', 'Baba'].map((name) => ({ studentId: name, fullName: name })) },
};

const press = async (text, scope = screen) => {
  const target = await scope.findByText(text);
  await act(async () => fireEvent.press(target));
};

const savedSheet = () => saveAll.mock.lastCall[0][0][1];

beforeEach(() => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  read.mockImplementation(async (route) => READS[route] ?? { items: [] });
  saveAll.mockReset().mockResolvedValue([{ queued: true }]);
  useToday.mockReturnValue('2027-01-06');
  renderRouter(
    {
      _layout: () => (
        <QueryClientProvider client={client}>
          <Stack screenOptions={{ headerShown: false }} />
          <Overlays />
        </QueryClientProvider>
      ),
      'courses/[id]/index': () => null,
      'courses/[id]/attendance': AttendanceScreen,
    },
    { initialUrl: '/courses/pond/attendance' },
  );
});

test('a sheet keeps the date that it took from the clock, even past midnight, and says so', async () => {
  await press('All present');
  useToday.mockReturnValue('2027-01-07');
  await press('Absent', within(screen.getByLabelText('Baba')));
  await press('Save');

  expect(savedSheet()).toMatchObject({
    sessionDate: '2027-01-06',
    dateFromClock: true,
    records: [{ status: 'present' }, { status: 'absent', marked: true }],
  });
  await waitFor(() => expect(screen).toHavePathname('/courses/pond'));
});

test('marks moved to a chosen date no longer depend on the clock', async () => {
  await press('All present');
  await press('6 Jan 2027');
  await press('Tue 5 Jan');
  await press('Move them to 5 Jan 2027');
  await screen.findByText('2 present');
  await press('Save');

  expect(savedSheet()).toMatchObject({ sessionDate: '2027-01-05', dateFromClock: false });
});

test('a save that fails keeps every mark on the screen', async () => {
  saveAll.mockRejectedValue({ code: 'no_connection' });
  await press('All present');
  await press('Save');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('2 present')).toBeOnTheScreen();
});
