import { createDownloadResumable } from 'expo-file-system/legacy';
import { api, pointApiAt } from '../services/api/client';
import { clearDeviceFiles } from '../services/files/deviceFiles';
import { handOver } from '../stores/handOver';
import { useDialogs } from '../stores/dialogStore';
import { refresh } from '../stores/register';
import { useSync } from '../stores/syncStore';
import { downloadFile } from '../stores/transfers';

const mockDisk = new Map();

jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    bytes = async () => Uint8Array.of(7, 8, 9);
    text = async () => mockDisk.get(this.uri);
    write = (content) => mockDisk.set(this.uri, content);
    delete = () => [...mockDisk.keys()].forEach((uri) => uri.startsWith(this.uri) && mockDisk.delete(uri));
    move(target) {
      target.write(mockDisk.get(this.uri));
      this.delete();
      this.uri = target.uri;
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache', availableDiskSpace: 1e9 } };
});
jest.mock('expo-file-system/legacy', () => ({ createDownloadResumable: jest.fn(), FileSystemSessionType: {} }));
jest.mock('../stores/handOver', () => ({ handOver: jest.fn() }));
jest.mock('../services/ids', () => ({ newId: () => 'id' }));
jest.mock('../stores/register', () => ({ refresh: jest.fn() }));
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const OURS = { 'Sanara-Time': '1' };
const PDF = { ...OURS, 'Content-Type': 'application/pdf', 'Sanara-File-Name': encodeURIComponent('تقرير.pdf') };
const SAVED = 'file:///cache/downloads/id/تقرير.pdf';
const onProgress = jest.fn();

const download = (options) => downloadFile('/courses/1/report.pdf', {}, { onProgress, ...options });
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Acts as the native task does: any reply goes to the file, and a cancelled task resolves to null. */
const serve = ({ status = 200, headers = PDF, content = '%PDF', pauses = [], breaks }) =>
  createDownloadResumable.mockImplementation((_url, uri, _options, report) => {
    let cancelAsync;
    const cancelled = new Promise((resolve) => (cancelAsync = () => resolve(null)));
    const transfer = async () => {
      mockDisk.set(uri, content);
      for (const [index, ms] of pauses.entries()) {
        await pause(ms);
        report({ totalBytesWritten: index + 1, totalBytesExpectedToWrite: pauses.length });
      }
      if (breaks) throw new Error('unexpected end of stream');
      return { uri, status, headers };
    };
    return { cancelAsync, downloadAsync: () => Promise.race([cancelled, transfer()]) };
  });

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
  useSync.setState({ isOnline: true, unsent: [], held: [] });
  pointApiAt('https://sanara.test', 'secret');
});

test('a file is fetched with the token in a header, shared under its own name, and cleared later', async () => {
  serve({});
  await download();

  const [url, , { headers }] = createDownloadResumable.mock.lastCall;
  expect([url, headers]).toEqual([
    'https://sanara.test/api/courses/1/report.pdf?lang=en',
    { Authorization: 'Bearer secret' },
  ]);
  expect(handOver.mock.lastCall[0]).toMatchObject({ uri: SAVED, mimeType: 'application/pdf', name: 'تقرير.pdf' });
  expect([...mockDisk]).toEqual([[SAVED, '%PDF']]);
  clearDeviceFiles();
  expect(mockDisk.size).toBe(0);
});

test.each([
  ['a refusal', { status: 403, headers: OURS, content: '{"code":"forbidden"}' }, 'forbidden'],
  ['a captive portal’s page', { headers: {}, content: '<html>' }, 'no_connection'],
  ['half a file', { breaks: true }, 'no_connection'],
])('%s is neither shared nor kept', async (_, reply, code) => {
  serve(reply);
  await expect(download()).rejects.toMatchObject({ code });
  expect(handOver).not.toHaveBeenCalled();
  expect(mockDisk.size).toBe(0);
});

test('a slow download finishes, and only 30 seconds with no progress end one', async () => {
  serve({ pauses: [29_000, 29_000] });
  await Promise.all([download({ large: true }), jest.advanceTimersByTimeAsync(58_000)]);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  expect(handOver).toHaveBeenCalledTimes(1);

  serve({ pauses: [1000, 31_000] });
  await Promise.all([
    expect(download()).rejects.toMatchObject({ code: 'timeout' }),
    jest.advanceTimersByTimeAsync(31_500),
  ]);
});

test('the answer to a posted file is saved and shared too', async () => {
  const headers = { 'content-type': 'application/pdf', 'sanara-file-name': PDF['Sanara-File-Name'] };
  const request = jest.spyOn(api, 'request');
  for (const received of [0, 3]) request.mockResolvedValueOnce({ data: { received } });
  request.mockResolvedValueOnce({ headers, data: Uint8Array.of(1, 2).buffer });
  await download({ file: { uri: 'file:///cache/list.csv', name: 'list.csv' } });

  expect([...new Uint8Array(request.mock.calls.at(-2)[0].data)]).toEqual([7, 8, 9]);
  expect(request.mock.lastCall[0]).toMatchObject({ method: 'post', data: { upload: { name: 'list.csv', size: 3 } } });
  expect([...mockDisk.get(handOver.mock.lastCall[0].uri)]).toEqual([1, 2]);
});

describe('with unsent writes', () => {
  beforeEach(() => {
    serve({});
    useSync.setState({ unsent: [{ kind: 'createStudent', input: {} }] });
  });

  test('they are sent before the file is asked for', async () => {
    refresh.mockImplementationOnce(async () => {
      expect(createDownloadResumable).not.toHaveBeenCalled();
      useSync.setState({ unsent: [] });
    });
    await download();
    expect([refresh, handOver].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  });

  test.each(['unsent', 'held'])('the user is asked when some remain %s', async (list) => {
    useSync.setState({ unsent: [], [list]: [{ kind: 'createStudent', input: {} }] });
    const downloading = download();
    await jest.advanceTimersByTimeAsync(0);
    const { question } = useDialogs.getState();
    expect(question.title).toBe('Some changes haven’t been sent yet');
    question.answer(false);
    await downloading;
    expect(createDownloadResumable).not.toHaveBeenCalled();
  });
});
