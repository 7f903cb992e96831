import { DOCUMENT_TYPES, MAX_DOCUMENT_BYTES } from '../../common/rules/documents.js';
import { uploading } from '../middleware/upload.js';
import { deleteDocument, documentFile, recordDocument } from '../services/documentService.js';
import { removeUnlessRecorded, storeFile } from '../services/fileStore.js';
import { answerWrite } from '../services/writes/runWrite.js';
import { sendAnswer, writing } from './answers.js';
import { downloading } from './downloading.js';

export const receive = uploading({
  maxBytes: MAX_DOCUMENT_BYTES,
  types: DOCUMENT_TYPES,
  wrongType: 'wrong_document_type',
});

// The file reaches the disk before its record, and goes again when the write is refused, repeated or fails.
export const save = async (req, res) => {
  const { site, user, writeKey, params, file } = req;
  const fileKey = await storeFile(site, file.buffer);
  let isRecorded = false;
  const answer = await answerWrite(
    site,
    { user, writeKey, epoch: req.get('Sanara-Epoch'), status: 201 },
    async (tx) => {
      const record = await recordDocument(tx, params, { fileKey, mimeType: file.mimeType, sizeBytes: file.size });
      isRecorded = true;
      return record;
    },
  ).catch(async (error) => {
    await removeUnlessRecorded(site, fileKey);
    throw error;
  });
  if (!isRecorded) await removeUnlessRecorded(site, fileKey);
  sendAnswer(res, answer);
};

export const show = downloading('documents', ({ site, params }, wording) => documentFile(site, params, wording));
export const remove = writing(204, (tx, { params }) => deleteDocument(tx, params));
