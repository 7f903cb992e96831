import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, LongList, memoBesides, ScreenGate, Text } from '../components/ui';
import Directed from '../components/ui/layout/Directed';

jest.mock('../components/ui/screen/Screen', () => jest.requireActual('react-native').View);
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
  render(<ScreenGate queries={{ record: {} }} />);
  expect(screen.queryByLabelText(/Loading/)).toBeNull();
  act(() => jest.advanceTimersByTime(250));
  expect(screen.getByLabelText(/Loading/)).toBeTruthy();
});

test('a screen shows a failed read at once', () => {
  render(<ScreenGate queries={{ record: { error: { code: 'no_connection' }, refetch: () => {} } }} />);
  expect(screen.getByRole('button')).toBeTruthy();
});

test.each([
  ['is deleted', { error: { code: 'not_found' } }],
  ['is archived', { refusal: 'course_archived' }],
])('only a form that is open outlasts a record that %s', (_, later) => {
  const loader = (staysOpen, { error, refusal } = {}) => (
    <ScreenGate staysOpen={staysOpen} refusal={refusal} queries={{ title: { data: 'Pond basics', error } }}>
      {({ title }) => <Text>{title}</Text>}
    </ScreenGate>
  );
  const isShownAfter = (first, second) => {
    render(first).rerender(second);
    return screen.queryByText('Pond basics') !== null;
  };

  expect(isShownAfter(loader(true), loader(true, later))).toBe(true);
  expect(isShownAfter(loader(true, later), loader(true, later))).toBe(false);
  expect(isShownAfter(loader(false), loader(false, later))).toBe(false);
});

test('a new handler renders nothing again, and is the one called', () => {
  const Save = jest.fn(({ onPress }) => <Button label="Save" onPress={onPress} />);
  const MemoSave = memoBesides('onPress', Save);
  const [earlier, newest] = [jest.fn(), jest.fn()];
  render(<MemoSave onPress={earlier} />).rerender(<MemoSave onPress={newest} />);

  fireEvent.press(screen.getByText('Save'));
  expect([Save, earlier, newest].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1]);
});

describe('a long list', () => {
  const EVERYONE = ['Awa', 'Binta', 'Coumba'];
  const renderItem = jest.fn(({ item }) => <Text>{item}</Text>);
  const list = (props) => <LongList data={EVERYONE} resultKey="all" screenful={3} renderItem={renderItem} {...props} />;
  const texts = () => screen.getAllByText(/./).map(({ props }) => props.children);

  test('changes its header without rendering a row', () => {
    render(list({ header: <Text>3 unmarked</Text> }));
    renderItem.mockClear();
    screen.rerender(list({ header: <Text>2 unmarked</Text> }));

    expect(texts()).toEqual(['2 unmarked', ...EVERYONE]);
    expect(renderItem).not.toHaveBeenCalled();
  });

  test.each([[['Demba']], [['Demba', 'Fatou', 'Hawa']]])('keeps no row of the result before %j', (found) => {
    const short = { screenful: 1, initialNumToRender: 3 };
    render(list(short)).rerender(list({ ...short, data: found, resultKey: 'search' }));
    expect(texts()).toEqual(found);
  });
});
