import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useEveryPage } from '../hooks/useEveryPage';
import { queryOf, useRead } from '../hooks/useRead';
import { queryClient, readAgainAfter, refreshShown } from '../stores/queryClient';
import { readAhead } from '../stores/readAhead';
import { read } from '../stores/register';
import { updateSync } from '../stores/syncStore';

jest.mock('../stores/register', () => ({ read: jest.fn() }));
jest.useFakeTimers();

const useReadData = (route) => useRead(route).data;

const readOn = async (navigation, route, useData = useReadData) => {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </QueryClientProvider>
  );
  const { result } = renderHook(() => useData(route), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
};

beforeEach(() => {
  queryClient.clear();
  read.mockReset().mockResolvedValue('before');
  updateSync({ copy: { isComplete: true } });
});

test('a change reaches the current screen at once, and one behind it when that is shown', async () => {
  const behind = { isFocused: () => false };
  const students = await readOn({ isFocused: () => true }, '/students');
  const dashboard = await readOn(behind, '/dashboard');

  read.mockResolvedValue('after');
  await act(() => readAgainAfter(['students']));
  expect([students.current, dashboard.current]).toEqual(['after', 'before']);

  behind.isFocused = () => true;
  await act(() => refreshShown());
  expect(dashboard.current).toBe('after');
  expect(read).toHaveBeenCalledTimes(4);
});

test('an outdated result goes with the hidden screen that held it, so that no form opens on it', async () => {
  await readOn({ isFocused: () => false }, '/students');
  await act(() => readAgainAfter(['students']));
  screen.unmount();

  await refreshShown();
  expect(queryClient.getQueryData(queryOf('/students').queryKey)).toBeUndefined();
});

test('what was read ahead is not read again', async () => {
  await readAhead(queryOf('/dashboard'));
  expect((await readOn(undefined, '/dashboard')).current).toBe('before');
  expect(read).toHaveBeenCalledTimes(1);
});

test('reading ahead gives up on a slow read, and a later one does not overtake it', async () => {
  const ended = [];
  read.mockReturnValueOnce(new Promise(() => {}));
  for (const search of ['s', 'so']) readAhead(queryOf('/students', { search })).then(() => ended.push(search));

  await jest.advanceTimersByTimeAsync(100);
  expect(ended).toEqual(['s', 'so']);
});

test('nothing is read ahead from the server', async () => {
  updateSync({ copy: null });
  await readAhead(queryOf('/dashboard'));
  expect(read).not.toHaveBeenCalled();
});

test('a list that is wanted whole is read past its first page', async () => {
  read.mockImplementation(async (_route, { page }) => ({ items: [page], total: 3 }));
  const users = await readOn(undefined, '/users', useEveryPage);
  await waitFor(() => expect(users.current.records).toEqual([1, 2, 3]));
});
