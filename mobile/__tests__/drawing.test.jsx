import { act, render, screen } from '@testing-library/react-native';
import { Text, WaitingScreen } from '../components/ui';
import Directed from '../components/ui/Directed';

jest.mock('../components/ui/Screen', () => jest.requireActual('react-native').View);
jest.useFakeTimers();

test('new content does not render the view that sets the direction', () => {
  const directed = (words) => (
    <Directed>
      <Text>{words}</Text>
    </Directed>
  );
  const viewProps = () => screen.root.props;
  render(directed('Dashboard'));
  const before = viewProps();

  screen.rerender(directed('Students'));
  expect(screen.getByText('Students')).toBeTruthy();
  expect(before.dir).toBe('ltr');
  expect(viewProps()).toBe(before);
});

test('a screen shows a spinner only once its read is slow', () => {
  render(<WaitingScreen query={{}} />);
  expect(screen.queryByLabelText(/Loading/)).toBeNull();
  act(() => jest.advanceTimersByTime(250));
  expect(screen.getByLabelText(/Loading/)).toBeTruthy();
});

test('a screen shows a failed read at once', () => {
  render(<WaitingScreen query={{ error: { code: 'no_connection' }, refetch: () => {} }} />);
  expect(screen.getByRole('button')).toBeTruthy();
});
