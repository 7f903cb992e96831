import { promisify } from 'node:util';
import magicBytes from 'magic-bytes.js';
import multer from 'multer';
import { object } from 'yup';
import { fileTooLarge } from '../../common/rules/documents.js';
import { reference, text, validate, wholeNumber } from '../../common/rules/fields.js';
import { invalidField, Refusal } from '../../common/rules/refusal.js';
import { describeForLog } from '../config/logger.js';
import { readUpload, removeUpload } from '../services/storage/partialUploads.js';

const uploadSchema = object({
  upload: object({
    id: reference().required(),
    size: wholeNumber(0, Number.MAX_SAFE_INTEGER).required(),
    name: text().max(255),
  }),
});

/** The file that was sent ahead in pieces. It stays after a failure of the server's, so that only this call is repeated. */
const takeUpload = async (req, res, maxBytes) => {
  const { upload } = validate(uploadSchema, req.body);
  const remove = () =>
    removeUpload(req, upload.id).catch((error) => req.site.log.error('upload not removed', describeForLog(error)));
  res.once('finish', () => res.statusCode < 500 && remove());
  if (upload.size > maxBytes) throw fileTooLarge(maxBytes);
  return { buffer: await readUpload(req, upload), size: upload.size, originalname: upload.name ?? '' };
};

/**
 * Reads the multipart `file` into `req.file.buffer`, so that a refused or interrupted upload never touches the disk.
 * In its place, a JSON body may name an `upload`.
 * With `types`, the content must be one of them, whatever the sender calls it, and `req.file.mimeType` says which.
 * Any other is refused with the code `wrongType`.
 */
export const uploading = ({ maxBytes, types, wrongType }) => {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, parts: 11, fieldNestingDepth: 0 };
  const receive = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));

  return async (req, res, next) => {
    await receive(req, res).catch((error) => {
      throw error.code === 'LIMIT_FILE_SIZE' ? fileTooLarge(maxBytes) : new Refusal(400, 'unreadable_request');
    });
    if (!req.file && req.body.upload) req.file = await takeUpload(req, res, maxBytes);
    if (!req.file) throw invalidField('file', 'file_required');
    if (types) {
      req.file.mimeType = magicBytes.filetypemime(req.file.buffer).find((type) => types.includes(type));
      if (!req.file.mimeType) throw new Refusal(415, wrongType);
    }
    next();
  };
};
