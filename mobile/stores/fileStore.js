import { DOCUMENT_EXTENSIONS, MAX_PHOTO_BYTES } from '../../common/rules/documents.js';
import { requestFor, WRITES } from '../../common/writes/index.js';
import { api } from '../services/api/client';
import { describeDownload } from '../services/files/describeDownload';
import { countFreeBytes } from '../services/files/deviceFiles';
import { activeRegister, checkRoom } from './activeRegister';
import { save } from './register';
import { useSync } from './syncStore';
import { uploadFile } from './transfers';

// Documents and attachments. A `file` is `{ id, mimeType, bytes }`, and its write a `[kind, input]` of common/writes.

export const FEW_PHOTOS = 100;
// A phone holds two copies of a photo at full size until it has been shrunk.
const CAMERA_BYTES = 10_000_000;

export const canKeepFiles = ({ storage }) => storage === 'local';

/** The file's `id` is also its upload's, so one that is kept after a failure goes on from there. */
export const sendFile = ([kind, input], { id, bytes }, options) => {
  const { url, data } = requestFor(WRITES[kind], { ...input, id });
  return uploadFile(url, { bytes, uploadId: id }, { ...options, fields: data });
};

/** Queues a file, which then shows as if it had arrived. */
export const keepFile = async ([kind, input], { id, mimeType, bytes }) =>
  (await activeRegister()).keepFile({ kind, input: { ...input, id, mimeType, sizeBytes: bytes.length } }, bytes);

/** Takes a waiting file back, or deletes any other by the write of that `kind`. */
export const removeFile = async (kind, stored) =>
  (await (await activeRegister()).withdrawFile(stored.id)) || save(kind, { seen: stored });

/** Gives a `stored` file as `{ name, mimeType, bytes }`, from this device if it has it. `request` is axios's. */
export const loadFile = async ({ id, mimeType }, title, request) => {
  const bytes = await (await activeRegister()).loadFile(id);
  if (bytes) return { name: `${title}.${DOCUMENT_EXTENSIONS[mimeType]}`, mimeType, bytes };
  const reply = await api.request({ ...request, responseType: 'arraybuffer' });
  return { ...describeDownload(reply), bytes: new Uint8Array(reply.data) };
};

const countPhotosIn = async (reusableBytes) => {
  await checkRoom();
  const bytes = (await countFreeBytes()) - CAMERA_BYTES + reusableBytes;
  return useSync.getState().isFull ? 0 : Math.max(Math.floor(bytes / MAX_PHOTO_BYTES), 0);
};

/** How many more photos this device can keep. When that is few, it first gives up those that the server has. */
export const countPhotosThatFit = async () => {
  const count = await countPhotosIn(0);
  return count < FEW_PHOTOS ? countPhotosIn(await (await activeRegister()).makeRoom().catch(() => 0)) : count;
};
