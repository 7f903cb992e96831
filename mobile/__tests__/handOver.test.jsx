import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Overlays from '../components/ui/overlays/Overlays';
import { clearToast } from '../stores/dialogStore';
import { handOver } from '../stores/handOver';

const mockSize = 9_000_000;

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: class {
    contentUri = 'content://sanara/list.csv';
    open = () => ({
      offset: 0,
      size: mockSize,
      readBytes(wanted) {
        const length = Math.min(wanted, this.size - this.offset);
        this.offset += length;
        return { length };
      },
      close() {},
    });
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const FILE = { uri: 'file:///cache/list.csv', name: 'قائمة.csv', mimeType: 'text/csv; charset=utf-8' };
const copy = { write: jest.fn(), delete: jest.fn() };
const createFile = jest.fn(() => copy);

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
};

beforeEach(() => {
  jest.clearAllMocks();
  clearToast();
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
  render(<Overlays />);
  act(() => void handOver(FILE));
});

test('a file is shared under its name, at once on iOS', async () => {
  if (Platform.OS === 'android') await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: FILE.mimeType, dialogTitle: FILE.name });
});

if (Platform.OS === 'android') {
  test('a file opens in another app, which may read it', async () => {
    await press('Open');
    expect(startActivityAsync.mock.calls).toEqual([
      ['android.intent.action.VIEW', { data: 'content://sanara/list.csv', type: 'text/csv', flags: 1 }],
    ]);
  });

  test('a file that no app opens can still be saved, piece by piece', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await press('Open');
    expect(screen.getByText(/No app on this phone/)).toBeOnTheScreen();

    await press('Save to a folder');
    const lengths = copy.write.mock.calls.map(([{ length }]) => length);
    expect(createFile).toHaveBeenCalledWith(FILE.name, 'text/csv');
    expect([lengths.length, lengths.reduce((sum, length) => sum + length)]).toEqual([3, mockSize]);
    expect(screen.getByText('File saved')).toBeOnTheScreen();
  });

  test('half a copy is removed, and backing out of the folders says nothing', async () => {
    copy.write.mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await press('Save to a folder');
    expect(copy.delete).toHaveBeenCalled();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

    Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
    await press('Save to a folder');
    expect(screen.queryByText(/./)).toBeNull();
  });
}
