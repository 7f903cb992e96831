import { AxiosError, AxiosHeaders } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
// Only this API reports progress and gives the reply's status and headers.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { strFromU8 } from 'fflate';
import { Refusal } from '../../../common/rules/refusal.js';
import { api } from '../api/client';
import { newId } from '../ids';
import { describeDownload } from './describeDownload';

const DOWNLOADS = 'downloads';
// Where the photo picker and the shrinker leave their copies.
const PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];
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

const newFolder = () => {
  const folder = new Directory(Paths.cache, DOWNLOADS, newId());
  folder.create({ intermediates: true });
  return folder;
};

/** Brings a file onto the device, and gives `{ uri, name, mimeType, release }`. `options` are axios's. */
export const fetchFile = async (url, options) => {
  const folder = newFolder();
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

/** Adds to a file in memory the `uri` at which the app can draw it, until `release()`. Nothing is written to disk. */
export const forShowing = (file) => {
  const uri = file.mimeType.startsWith('image/') && `data:${file.mimeType};base64,${btoa(strFromU8(file.bytes, true))}`;
  return { ...file, uri, release: () => {} };
};

/** Gives a shown file as `fetchFile` would, since another app can read it only from the disk. */
export const forOtherApps = ({ name, mimeType, bytes }) => {
  const file = new File(newFolder(), name);
  file.write(bytes);
  return { name, mimeType, uri: file.uri };
};

export const countFreeBytes = async () => Paths.availableDiskSpace;

const removeFolders = (names) => {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
};

/** For a file of `pickFile`, which is the picker's copy in the cache and never the user's own. */
export const dropPickedCopy = ({ uri }) => new File(uri).delete();

/** It removes whole folders, since Android's picker leaves a copy that it doesn't name. */
export const dropPhotoCopies = () => removeFolders(PHOTO_FOLDERS);

/** Removes every file that was downloaded or picked: they hold people's details. */
export const clearDeviceFiles = () => removeFolders([DOWNLOADS, 'DocumentPicker', ...PHOTO_FOLDERS]);
