import { Refusal } from '../../../common/rules/refusal.js';
import { api } from '../api/client';
import { describeDownload } from './describeDownload';
import { followLink } from './followLink.web';

// A browser starts to read a file some time after the click.
const RELEASE_AFTER_MS = 30_000;

const addressOf = (blob) => {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => setTimeout(() => URL.revokeObjectURL(uri), RELEASE_AFTER_MS) };
};

export const fetchFile = async (url, options) => {
  const reply = await api.request({ url, ...options, responseType: 'blob' });
  return { ...describeDownload(reply), ...addressOf(reply.data) };
};

/** Resolves to true once the browser has taken over, saving the file as it arrives and showing its own progress. */
export const leaveToBrowser = async (url, { params }) => {
  const { data: link } = await api.post('/download-links', { url: api.getUri({ baseURL: '', url, params }) });
  await followLink(link);
  return true;
};

export const readBytes = async ({ uri }) => {
  try {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  } catch {
    // A browser no longer reads a file that was saved again or moved after it was picked.
    throw new Refusal(400, 'file_changed');
  }
};

export const forShowing = (file) => ({ ...file, ...addressOf(new Blob([file.bytes], { type: file.mimeType })) });

export const forOtherApps = (shown) => shown;

export const countFreeBytes = async () => {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
};

export const dropPickedCopy = ({ uri }) => URL.revokeObjectURL(uri);

export const dropPhotoCopies = (copies) => copies.forEach(dropPickedCopy);

// A page keeps no files.
export const clearDeviceFiles = () => {};
