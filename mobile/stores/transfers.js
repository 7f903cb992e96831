import { fileTooLarge } from '../../common/rules/documents.js';
import { Refusal } from '../../common/rules/refusal.js';
import { api } from '../services/api/client';
import { fetchFile, leaveToBrowser, readBytes } from '../services/files/deviceFiles';
import { newId } from '../services/ids';
import { sendInPieces } from '../services/offline/link/uploader.js';
import { confirm, notify } from './dialogStore';
import { handOver } from './handOver';
import { useLanguage } from './languageStore';
import { refresh, send } from './register';
import { link, useSync } from './syncStore';

/** Resolves to whether the server now has all that was saved on this device, with nothing held for review. */
const sendUnsent = async () => {
  if (useSync.getState().unsent.length > 0) await refresh();
  const { unsent, held, isOnline } = useSync.getState();
  if (unsent.length > 0 && !isOnline) throw new Refusal(0, 'no_connection');
  return unsent.length + held.length === 0;
};

/** Sends what waits, and resolves to whether to go on. If some stays behind, it asks with the texts under `warning`. */
export const sendUnsentOrAsk = async (warning) => {
  const { t } = useLanguage.getState();
  if (await sendUnsent()) return true;
  return confirm({
    title: t('downloads.unsent.title'),
    message: t(`${warning}.message`),
    confirmLabel: t(`${warning}.proceed`),
  });
};

/** The upload id of each picked file that a lost connection stopped, so that "Try again" goes on from there. */
const interrupted = new WeakMap();

/** Sends a file ahead in pieces, and then makes `call(options)` name it to its route. `options` are axios's. */
const withFileSent = async (file, { fields, signal, onProgress }, call) => {
  const bytes = file.bytes ?? (await readBytes(file));
  const id = file.uploadId ?? interrupted.get(file) ?? newId();
  interrupted.delete(file);
  // A slow upload can outlast its sign-in, and must not go on under the next user's.
  const { Authorization } = api.defaults.headers.common;
  const request = (config) => api.request({ ...config, headers: { ...config.headers, Authorization } });
  const finish = (upload) => call({ data: { ...fields, upload }, headers: { Authorization, 'Idempotency-Key': id } });
  try {
    return await sendInPieces({ request, link }, { id, name: file.name, bytes }, { finish, signal, onProgress });
  } catch (refusal) {
    if (refusal.status === 0 || refusal.status >= 500) interrupted.set(file, id);
    throw refusal;
  }
};

/** Saves or shares a file that the server makes, in the user's language unless `params` names another. */
export const downloadFile = async (url, params, { large, file, fields, onProgress, hasAsked }) => {
  const { t, language } = useLanguage.getState();
  if (!hasAsked && !(await sendUnsentOrAsk('downloads.unsent'))) return;
  const options = {
    params: { lang: language, ...params },
    onDownloadProgress: ({ progress }) => onProgress(progress ?? null),
  };
  if (large && (await leaveToBrowser(url, options))) {
    notify.info(t('downloads.started'));
    return;
  }
  const post = (named) => fetchFile(url, { ...options, ...named, method: 'post' });
  const fetched = await (file ? withFileSent(file, { fields }, post) : fetchFile(url, options));
  await handOver(fetched);
  fetched.release();
};

/**
 * Sends a file with any text `fields`, after the unsent writes, which may hold the record that it is for.
 * `file` is a picked one, or `{ name, bytes }`. Given an `uploadId` of its own, it resumes after a restart too.
 */
export const uploadFile = async (url, file, { method = 'post', fields, maxBytes, onProgress, ...options }) => {
  if (file.size > maxBytes) throw fileTooLarge(maxBytes);
  await sendUnsent();
  return withFileSent(file, { fields, onProgress, signal: options.signal }, ({ data, headers }) =>
    send(method, url, data, { ...options, headers: { ...headers, ...options.headers } }),
  );
};
