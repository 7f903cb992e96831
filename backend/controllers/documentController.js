import { MAX_DOCUMENT_BYTES } from '../../common/rules/documents.js';
import { uploading } from '../middleware/upload.js';
import { documentFile, recordDocument } from '../services/documents/documentService.js';
import { documentTypeOf } from '../services/documents/documentType.js';
import { settleByRecords, settleFile, storeFile } from '../services/storage/fileStore.js';
import { sendAnswer, writeFor } from './answers.js';
import { downloading } from './downloading.js';

export const receive = uploading({ maxBytes: MAX_DOCUMENT_BYTES });

// The file reaches the disk before its record, and goes again when the write is refused, repeated or fails.
export const save = async (req, res) => {
  const { site, params, file } = req;
  const slot = { ...params, replaces: req.body.replaces };
  const mimeType = documentTypeOf(file.buffer);
  const stored = { fileKey: await storeFile(site, file.buffer), mimeType, sizeBytes: file.size };
  let record;
  let answer;
  try {
    answer = await writeFor(req, 201, async (tx) => (record = await recordDocument(tx, slot, stored)));
  } finally {
    if (record && answer?.body === record) await settleFile(site, stored.fileKey, { isRecorded: true });
    else await settleByRecords(site, [stored.fileKey]);
  }
  sendAnswer(res, answer);
};

export const show = downloading('documents', ({ site, params }, wording) => documentFile(site, params, wording));
