import { render, screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import StudentDocuments from '../components/documents/StudentDocuments';
import { useCan } from '../hooks/useCan';
import { api } from '../services/api/client';
import { send } from '../stores/register';

const mockResize = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///small.${format}` }), release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: async () => image, release() {} }) },
  };
});
jest.mock('../hooks/useCan', () => ({ useCan: jest.fn() }));
jest.mock('../services/ids', () => ({ newId: require('node:crypto').randomUUID }));
// Each file holds its own address.
jest.mock('../services/files/deviceFiles', () => ({ readBytes: async ({ uri }) => new TextEncoder().encode(uri) }));
jest.mock('../stores/register', () => ({ refresh: jest.fn(), send: jest.fn() }));

jest.useFakeTimers();

const SCAN = { uri: 'file:///scan.pdf', name: 'scan.pdf', mimeType: 'application/pdf', size: 2000 };
const sendPiece = jest.spyOn(api, 'request');
let uploaded;

const receivePiece = async ({ url, data }) => {
  uploaded[url] = (uploaded[url] ?? '') + String.fromCharCode(...new Uint8Array(data));
  return { data: { received: uploaded[url].length } };
};

const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const show = (documents = []) => render(<StudentDocuments student={{ id: 's1', documents }} />);
const startUpload = () => show() && press('Upload the undertaking');

beforeEach(() => {
  jest.clearAllMocks();
  uploaded = {};
  sendPiece.mockImplementation(receivePiece);
  useCan.mockReturnValue(true);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///large.heic', mimeType: 'image/heic', width: 3000, height: 4000 }],
  });
  getDocumentAsync.mockResolvedValue({ assets: [SCAN] });
});

test('a camera photo is shrunk to a JPEG, and after a failure is sent again without being retaken', async () => {
  sendPiece.mockRejectedValue({ status: 0, code: 'no_connection' });
  await startUpload();
  await press('Take a photo');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  sendPiece.mockImplementation(receivePiece);
  send.mockRejectedValueOnce({ status: 500, code: 'server_error' });
  await press('Try again');
  await press('Try again');

  expect(mockResize.mock.calls).toEqual([[{ height: 2000 }]]);
  expect(send.mock.calls.map(([, url]) => url)).toEqual(Array(2).fill('/students/s1/documents/undertaking'));
  expect(Object.values(uploaded)).toEqual(['file:///small.jpeg']);
  expect(screen.queryByText('Take a photo')).toBeNull();
});

test.each([
  ['Take a photo', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  ['Choose a photo', ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
])('when “%s” is denied permission, a file is offered instead', async (source, ask, launch) => {
  ask.mockResolvedValue({ granted: false });
  await startUpload();
  await press(source);
  expect(await screen.findByText(/You can choose a file instead/)).toBeOnTheScreen();
  expect(launch).not.toHaveBeenCalled();

  await press('Choose a file');
  expect(Object.values(uploaded)).toEqual([SCAN.uri]);
});

test('nothing is sent when the user backs out or the file is too large', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockResolvedValueOnce({ assets: [{ ...SCAN, size: 11e6 }] });
  await startUpload();
  await press('Choose a file');
  await press('Choose a file');
  expect(await screen.findByText('This file is larger than 10 MB')).toBeOnTheScreen();
  expect(send).not.toHaveBeenCalled();
});

test('an upload shows its progress, outlasts its sheet, and stops on Cancel', async () => {
  sendPiece
    .mockResolvedValueOnce({ data: { received: SCAN.uri.length / 4 } })
    .mockReturnValueOnce(new Promise(() => {}));
  await startUpload();
  await press('Choose a file');
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });

  await press('Close');
  expect(sendPiece.mock.lastCall[0].signal.aborted).toBe(false);
  await press(/Sending/);
  await press('Cancel');
  expect(sendPiece.mock.lastCall[0].signal.aborted).toBe(true);
});

test('a viewer sees which documents exist, and no control', () => {
  useCan.mockReturnValue(false);
  show([{ kind: 'certificate', sizeBytes: 2000, uploadedAt: '2027-01-07T10:00:00.000Z' }]);
  expect(screen.getByText('On file')).toBeOnTheScreen();
  expect(screen.getByText('Not uploaded yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
