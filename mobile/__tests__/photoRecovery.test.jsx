import { act, render, screen, userEvent } from '@testing-library/react-native';
import { getPendingResultAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import StudentDocuments from '../components/documents/StudentDocuments';
import PhotoRecovery from '../components/shell/PhotoRecovery';
import { confirm } from '../stores/dialogStore';
import { useSession } from '../stores/sessionStore';
import { uploadFile } from '../stores/transfers';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  // The app is closed before the camera answers.
  launchCameraAsync: () => new Promise(() => {}),
  getPendingResultAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///large.jpeg', width: 300, height: 400 }] })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpeg' }), release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ resize() {}, renderAsync: async () => image, release() {} }) },
  };
});
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('../hooks/useCan', () => ({ useCan: () => true }));
jest.mock('../services/files/deviceFiles', () => ({ readBytes: async ({ uri }) => uri, dropPhotoCopies() {} }));
jest.mock('../services/ids', () => ({ newId: () => 'id' }));
jest.mock('../stores/dialogStore', () => ({ ...jest.requireActual('../stores/dialogStore'), confirm: jest.fn() }));
jest.mock('../stores/register', () => ({ refresh() {} }));
jest.mock('../stores/transfers', () => ({ uploadFile: jest.fn(async () => ({})) }));
jest.useFakeTimers();

const DOCUMENTS = <StudentDocuments student={{ id: 's1', documents: [] }} />;

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

const startAgainAs = async (id) => {
  useSession.setState({ user: { id } });
  render(<PhotoRecovery />);
  await act(() => jest.advanceTimersByTimeAsync(100));
};

beforeEach(async () => {
  jest.clearAllMocks();
  useSession.setState({ user: { id: 'awa' } });
  render(DOCUMENTS);
  await press('Upload the certificate');
  await press('Take a photo');
  screen.unmount();
});

test('a photo is never offered to the next user', async () => {
  await startAgainAs('demba');
  expect(getPendingResultAsync).not.toHaveBeenCalled();
  expect(router.push).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a photo taken while the app was closed is offered once, for the document that it was meant for', async () => {
    await startAgainAs('awa');
    render(DOCUMENTS);
    await press('Use the photo you just took');
    expect(uploadFile.mock.calls).toMatchObject([
      ['/students/s1/documents/certificate', { bytes: 'file:///small.jpeg' }, {}],
    ]);

    await startAgainAs('awa');
    expect(router.push.mock.calls).toEqual([['/students/s1']]);
  });

  test('closing the sheet drops a recovered photo only once the user agrees', async () => {
    await startAgainAs('awa');
    render(DOCUMENTS);
    confirm.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await press('Close');
    expect(screen.getByText('Use the photo you just took')).toBeOnTheScreen();
    await press('Close');
    await press('Upload the certificate');
    expect(screen.queryByText('Use the photo you just took')).toBeNull();
  });
}
