import { fileTooLarge } from '../../common/rules/documents.js';
import { Refusal } from '../../common/rules/refusal.js';
import { asFormPart, downloadLarge, fetchFile, handOver } from '../services/files/deviceFiles';
import { confirm, notify } from './dialogStore';
import { useLanguage } from './languageStore';
import { refresh, send } from './register';
import { useSync } from './syncStore';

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

// Android refuses a multipart body under any other type.
const MULTIPART = { 'Content-Type': 'multipart/form-data' };

const formOf = async (file, fields = {}) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await asFormPart(file));
  return form;
};

/** Saves or shares a file that the server makes, in the user's language unless `params` names another. */
export const downloadFile = async (url, params, { large, file, fields, onProgress, hasAsked }) => {
  const { t, language } = useLanguage.getState();
  if (!hasAsked && !(await sendUnsentOrAsk('downloads.unsent'))) return;
  const options = {
    params: { lang: language, ...params },
    onDownloadProgress: ({ progress }) => onProgress(progress ?? null),
    ...(file && { method: 'post', headers: MULTIPART, data: await formOf(file, fields) }),
  };
  if (large) {
    if (await downloadLarge(url, options)) notify.info(t('downloads.started'));
    return;
  }
  const fetched = await fetchFile(url, options);
  await handOver(fetched);
  fetched.release();
};

/** Sends a picked file with any text `fields`, after the unsent writes, which may hold the student that it is for. */
export const uploadFile = async (url, file, { method = 'post', fields, maxBytes, onProgress, ...options }) => {
  if (file.size > maxBytes) throw fileTooLarge(maxBytes);
  await sendUnsent();
  return send(method, url, await formOf(file, fields), {
    ...options,
    headers: { ...MULTIPART, ...options.headers },
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
};
