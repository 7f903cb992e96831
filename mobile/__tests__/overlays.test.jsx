import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { confirm, FilterPill, notify, Sheet, useAction } from '../components/ui';
import Overlays from '../components/ui/overlays/Overlays';
import { useDialogs } from '../stores/dialogStore';

jest.useFakeTimers();

const app = (isSheetOpen) => (
  <>
    <Sheet title="Rename" visible={isSheetOpen} onClose={() => {}} />
    <Overlays />
  </>
);

test('a question opens inside the highest sheet, where iOS can present it', async () => {
  render(app(true));
  let answer;
  act(() => {
    answer = confirm({ title: 'Delete it?', confirmLabel: 'Delete' });
  });

  expect(screen.getAllByText('Delete it?')).toHaveLength(1);
  fireEvent.press(within(screen.UNSAFE_getByType(Sheet)).getByText('Delete'));
  expect(await answer).toBe(true);
});

test('a toast outlives the sheet that raised it, then goes', () => {
  render(app(true));
  act(() => notify.success('Renamed'));
  screen.rerender(app(false));
  expect(screen.getByText('Renamed')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText('Renamed')).toBeNull();
});

test('a filter with many options searches them without regard to accents or word order', () => {
  const onChange = jest.fn();
  const options = [...'12345678', 'Pêche continentale'].map((label, value) => ({ label, value }));
  render(<FilterPill label="Specialty" options={options} onChange={onChange} />);

  fireEvent.press(screen.getByText('Specialty'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'contin peche');
  fireEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith(8);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('an action runs once for a double tap, and shows its failure', async () => {
  const save = jest.fn().mockRejectedValue({ code: 'unheard_of' });
  const { result } = renderHook(() => useAction(save));
  const [run] = result.current;

  await act(() => Promise.all([run(), run()]));

  expect(save).toHaveBeenCalledTimes(1);
  expect(useDialogs.getState().toast).toEqual({ tone: 'danger', text: 'Something went wrong. Try again.' });
  expect(result.current[1]).toBe(false);
});
