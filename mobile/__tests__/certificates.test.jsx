import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { DEFAULT_SETTINGS } from '../../common/rules/settings.js';
import PrintSheet from '../components/certificates/PrintSheet';
import ArchiveSheet from '../components/courses/ArchiveSheet';
import UndertakingField from '../components/paper/UndertakingField';
import { useRead } from '../hooks/useRead';
import { send } from '../stores/register';
import { downloadFile } from '../stores/transfers';

jest.mock('../hooks/useCan', () => ({ useCan: () => true }));
jest.mock('../hooks/useRead', () => ({ useRead: jest.fn() }));
jest.mock('../stores/register', () => ({ send: jest.fn() }));
jest.mock('../stores/transfers', () => ({ downloadFile: jest.fn(), sendUnsentOrAsk: async () => true }));

// iOS cannot present a modal while it is dismissing another.
test('the address and the print are asked for in one and the same modal', async () => {
  const onClose = jest.fn();
  const sheetWith = (publicUrl) => {
    useRead.mockReturnValue({ data: { ...DEFAULT_SETTINGS, publicUrl } });
    return <PrintSheet course={{ id: 'one' }} dueCount={2} onClose={onClose} />;
  };
  render(sheetWith(null));
  expect(screen.getByLabelText('Public address')).toBeTruthy();
  const modal = screen.UNSAFE_getByType(Modal);

  screen.rerender(sheetWith('https://sanara.example.org'));
  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
  fireEvent.press(screen.getByText('Issue and download'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(send.mock.calls).toEqual([['post', '/courses/one/certificates']]);
  expect(downloadFile).toHaveBeenCalledWith('/courses/one/certificates.pdf', { lang: 'en' }, expect.anything());
});

test.each([
  ['warns of a course with students and no roll', 12, 1],
  ['says nothing of rolls where only a crowd was counted', 0, 0],
])('Archive %s', (_case, enrolledCount, warnings) => {
  useRead.mockReturnValue({ data: { items: [] } });
  render(<ArchiveSheet course={{ id: 'one', status: 'finished', enrolledCount, sessionCount: 0 }} />);
  expect(screen.queryAllByText('Some rolls may be missing')).toHaveLength(warnings);
});

test('a placeholder goes in at the caret, in the language of the text', () => {
  const onChange = jest.fn();
  render(<UndertakingField language="fr" value="Moi, , je signe." onChange={onChange} />);
  fireEvent(screen.getByDisplayValue(/Moi/), 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });
  fireEvent.press(screen.getByText('nom'));
  expect(onChange).toHaveBeenCalledWith('Moi, {nom}, je signe.');
});
