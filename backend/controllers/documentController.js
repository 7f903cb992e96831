import { savedAtFrom } from '../../common/rules/batches.js';
import { MAX_DOCUMENT_BYTES } from '../../common/rules/documents.js';
import { uploading } from '../middleware/upload.js';
import { attachmentFile } from '../services/documents/attachmentService.js';
import { documentFile } from '../services/documents/documentService.js';
import { documentTypeOf } from '../services/documents/documentType.js';
import { settleByRecords, settleFile, storeFile } from '../services/storage/fileStore.js';
import { performWrite } from '../services/writes/runWrite.js';
import { sendAnswer, writeFor } from './answers.js';
import { downloading } from './downloading.js';

export const receive = uploading({ maxBytes: MAX_DOCUMENT_BYTES });

// The file reaches the disk before its record, and goes again when the write is refused, repeated or fails.
export const saving = (write) => async (req, res) => {
  const { site, params, body, file } = req;
  const mimeType = documentTypeOf(file.buffer);
  const stored = { fileKey: await storeFile(site, file.buffer), mimeType, sizeBytes: file.size };
  const input = { ...body, ...params, ...stored };
  let record;
  let answer;
  try {
    const work = async (tx) => (record = await performWrite(tx, write, input));
    answer = await writeFor(req, 201, work, savedAtFrom(body.savedAt));
  } finally {
    if (record && answer?.body === record) await settleFile(site, stored.fileKey, { isRecorded: true });
    else await settleByRecords(site, [stored.fileKey]);
  }
  sendAnswer(res, answer);
};

export const show = downloading('documents', ({ site, params }, wording) => documentFile(site, params, wording));

export const showAttachment = downloading('attachments', ({ site, params }, wording) =>
  attachmentFile(site, params, wording),
);
