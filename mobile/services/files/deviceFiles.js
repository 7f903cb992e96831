import { AxiosError, AxiosHeaders } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
// Only this API reports progress and gives the reply's status and headers.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { Refusal } from '../../../common/rules/refusal.js';
import { api } from '../api/client';
import { newId } from '../ids';
import { describeDownload } from './describeDownload';

const DOWNLOADS = 'downloads';
// With the folders where the pickers and the photo shrinker leave their copies.
const FOLDERS = [DOWNLOADS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const LEAST_FREE_BYTES = 1024 * 1024;

/** An axios adapter that writes the reply to `file` as it arrives, since an archive may not fit in memory. */
const savingTo = (file) => async (config) => {
  const task = createDownloadResumable(
    api.getUri(config),
    file.uri,
    // In a background session, iOS would wait for a connection instead of failing.
    { headers: { Authorization: config.headers.Authorization }, sessionType: FileSystemSessionType.FOREGROUND },
    ({ totalBytesWritten: loaded, totalBytesExpectedToWrite: total }) =>
      config.onDownloadProgress({ loaded, progress: total > 0 ? loaded / total : undefined }),
  );
  config.signal.addEventListener('abort', () => task.cancelAsync());
  const reply = await task.downloadAsync().catch(() => null);
  if (!reply && Paths.availableDiskSpace < LEAST_FREE_BYTES) throw new Refusal(0, 'no_room_for_file');
  if (!reply) throw new AxiosError('The download was cut short', AxiosError.ERR_NETWORK, config);

  const named = Object.entries(reply.headers).map(([name, value]) => [name.toLowerCase(), value]);
  const headers = new AxiosHeaders(Object.fromEntries(named));
  const isRefusal = reply.status >= 400 && headers.has('sanara-time');
  return { status: reply.status, headers, config, data: isRefusal ? await file.text() : null };
};

// A download task cannot send a body, so the answer to one passes through memory.
const requestInto = async (file, config) => {
  if (!config.data) return api.request({ ...config, adapter: savingTo(file) });
  const reply = await api.request({ ...config, responseType: 'arraybuffer' });
  file.write(new Uint8Array(reply.data));
  return reply;
};

/** Brings a file onto the device, and gives `{ uri, name, mimeType, release }`. `options` are axios's. */
export const fetchFile = async (url, options) => {
  const folder = new Directory(Paths.cache, DOWNLOADS, newId());
  folder.create({ intermediates: true });
  const file = new File(folder, 'arriving');
  try {
    const description = describeDownload(await requestInto(file, { url, ...options }));
    file.move(new File(folder, description.name));
    // Another app may still be reading a file that was shared, so it stays until sign-out.
    return { ...description, uri: file.uri, release: () => {} };
  } catch (error) {
    folder.delete();
    throw error;
  }
};

/** Resolves to false: on a phone, `fetchFile` takes a file of any size. */
export const leaveToBrowser = async () => false;

export const readBytes = ({ uri }) => new File(uri).bytes();

/** Removes every file that was downloaded or picked: they hold people's details. */
export const clearDeviceFiles = () => {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
};
