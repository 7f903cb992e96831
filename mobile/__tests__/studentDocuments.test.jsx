import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import StudentDocuments from '../components/documents/StudentDocuments';
import { useCan } from '../hooks/useCan';
import { api } from '../services/api/client';
import { queryClient, readAgainFromServer } from '../stores/queryClient';
import { send } from '../stores/register';
import { useSync } from '../stores/syncStore';

const mockResize = jest.fn();
const mockDisk = new Map();
const mockRegister = { keepFile: jest.fn(), loadFile: jest.fn(), makeRoom: async () => 0 };
let mockSideThatFits;
let mockPng;

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ format, compress }) => {
    const [{ height }] = mockResize.mock.lastCall;
    const uri = `file:///cache/ImageManipulator/${height}-${compress}.${format}`;
    const jpeg = height > mockSideThatFits ? 'x'.repeat(150_001) : 'small.jpeg';
    mockDisk.set(uri, format === 'png' ? mockPng : jpeg);
    return { uri };
  };
  const image = { saveAsync, release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: async () => image, release() {} }) },
  };
});
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    bytes = async () => new TextEncoder().encode(mockDisk.get(this.uri));
    delete = () => [...mockDisk.keys()].forEach((uri) => uri.startsWith(this.uri) && mockDisk.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});
jest.mock('../hooks/useCan', () => ({ useCan: jest.fn() }));
jest.mock('../services/ids', () => ({ newId: require('node:crypto').randomUUID }));
jest.mock('../stores/activeRegister', () => ({ activeRegister: async () => mockRegister, checkRoom() {} }));
jest.mock('../stores/register', () => ({ refresh: jest.fn(), send: jest.fn() }));

jest.useFakeTimers();

const SCAN = {
  uri: 'file:///cache/DocumentPicker/scan.pdf',
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  size: 2000,
};
const PHOTO = { uri: 'file:///cache/ImagePicker/large.heic', mimeType: 'image/heic', width: 3000, height: 4000 };
const NO_CONNECTION = { status: 0, code: 'no_connection' };
const sendPiece = jest.spyOn(api, 'request');
let uploaded;

const receivePiece = async ({ url, data }) => {
  uploaded[url] = (uploaded[url] ?? '') + String.fromCharCode(...new Uint8Array(data));
  return { data: { received: uploaded[url].length } };
};

const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const show = (documents = []) =>
  render(
    <QueryClientProvider client={queryClient}>
      <StudentDocuments student={{ id: 's1', documents }} />
    </QueryClientProvider>,
  );
const startUpload = () => show() && press('Upload the undertaking');

beforeEach(() => {
  jest.clearAllMocks();
  uploaded = {};
  mockSideThatFits = 1600;
  mockDisk.set(SCAN.uri, 'scan').set(PHOTO.uri, 'photo');
  Paths.availableDiskSpace = 1e9;
  useSync.setState({ storage: 'local', unsent: [] });
  sendPiece.mockImplementation(receivePiece);
  useCan.mockReturnValue(true);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [PHOTO],
  });
  getDocumentAsync.mockResolvedValue({ assets: [SCAN] });
});

test('a camera photo is shrunk to a JPEG, and after a failure is sent again without being retaken', async () => {
  sendPiece.mockRejectedValue(NO_CONNECTION);
  await startUpload();
  await press('Take a photo');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  sendPiece.mockImplementation(receivePiece);
  send.mockRejectedValueOnce({ status: 500, code: 'server_error' });
  await press('Try again');
  await press('Try again');

  expect(mockResize.mock.calls).toEqual([[{ height: 1600 }]]);
  expect(send.mock.calls.map(([, url]) => url)).toEqual(Array(2).fill('/students/s1/documents/undertaking'));
  expect(Object.values(uploaded)).toEqual(['small.jpeg']);
  expect(screen.queryByText('Take a photo')).toBeNull();
});

test('a page is shrunk until it fits 150 KB, can be kept and viewed, and leaves no copy in the cache', async () => {
  mockSideThatFits = 1300;
  sendPiece.mockRejectedValue(NO_CONNECTION);
  await startUpload();
  await press('Take a photo');
  await screen.findByText('No connection');
  await press('Keep to send later');
  const [[write, bytes]] = mockRegister.keepFile.mock.calls;
  expect(write.input).toMatchObject({ studentId: 's1', kind: 'undertaking', mimeType: 'image/jpeg' });
  expect(mockResize.mock.calls).toEqual([[{ height: 1600 }], [{ height: 1300 }]]);

  screen.unmount();
  mockRegister.loadFile.mockResolvedValue(bytes);
  useSync.setState({ unsent: [write] });
  show([write.input]);
  await press(/Waiting to be sent/);
  const source = { uri: `data:image/jpeg;base64,${btoa('small.jpeg')}` };
  await waitFor(() => expect(screen.getAllByLabelText('Undertaking').at(-1)).toHaveProp('source', source));
  expect([...mockDisk.keys()]).toEqual([SCAN.uri]);
});

test('an upload that fails after its screen was left is kept', async () => {
  let cut;
  send.mockReturnValueOnce(new Promise((_resolve, reject) => (cut = reject)));
  await startUpload();
  await press('Take a photo');
  screen.unmount();
  await act(async () => cut({ status: 500, code: 'server_error' }));
  expect(mockRegister.keepFile).toHaveBeenCalledTimes(1);
});

test('a failed photo is kept when its screen goes without a question, but not once it was discarded', async () => {
  sendPiece.mockRejectedValue(NO_CONNECTION);
  await startUpload();
  await press('Take a photo');
  await screen.findByText('No connection');
  await act(async () => screen.unmount());
  expect(mockRegister.keepFile).toHaveBeenCalledTimes(1);

  await startUpload();
  await press('Take a photo');
  await screen.findByText('No connection');
  await press('Close');
  await press('Discard');
  await act(async () => screen.unmount());
  expect(mockRegister.keepFile).toHaveBeenCalledTimes(1);
});

const largePng = (colourType) => String.fromCharCode(colourType).padStart(26, 'x').padEnd(150_001, 'x');

test.each([
  ['stays one if it fits 150 KB', 'small.png', 'small.png'],
  ['becomes a JPEG if it does not', largePng(2), 'small.jpeg'],
  ['stays one if a JPEG would blacken its transparent parts', largePng(6), largePng(6)],
])('a PNG from the library %s', async (_outcome, png, sent) => {
  mockDisk.set(PHOTO.uri, png);
  // On iOS the library redraws every picture with an alpha channel.
  mockPng = Platform.OS === 'ios' && png === largePng(2) ? largePng(6) : png;
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...PHOTO, mimeType: 'image/png' }] });
  await startUpload();
  await press('Choose a photo');
  await waitFor(() => expect(send).toHaveBeenCalled());
  expect(Object.values(uploaded)).toEqual([sent]);
});

test('a sync neither stops nor restarts a preview that is loading', async () => {
  let arrive;
  mockRegister.loadFile.mockResolvedValue(undefined);
  sendPiece.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  show([{ id: 'd1', kind: 'undertaking', sizeBytes: 2000, uploadedAt: '2027-01-07T10:00:00.000Z' }]);
  await press(/^Undertaking/);
  await act(async () => void readAgainFromServer());
  expect(sendPiece.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([false]);

  const headers = { 'content-type': 'image/jpeg', 'sanara-file-name': 'page.jpg' };
  await act(async () => arrive({ headers, data: new TextEncoder().encode('page') }));
  const source = { uri: `data:image/jpeg;base64,${btoa('page')}` };
  await waitFor(() => expect(screen.getAllByLabelText('Undertaking').at(-1)).toHaveProp('source', source));
});

test('short space is told before the camera opens, and nothing is offered for keeping where nothing is stored', async () => {
  Paths.availableDiskSpace = 13e6;
  await startUpload();
  expect(await screen.findByText(/can still keep: about \W?20/)).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  act(() => useSync.setState({ storage: 'sharedComputer' }));
  sendPiece.mockRejectedValue(NO_CONNECTION);
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Keep to send later')).toBeNull();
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
  expect(Object.values(uploaded)).toEqual(['scan']);
  expect(mockDisk.has(SCAN.uri)).toBe(false);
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
  sendPiece.mockResolvedValueOnce({ data: { received: 'scan'.length / 4 } }).mockReturnValueOnce(new Promise(() => {}));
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
