import { promisify } from 'node:util';
import magicBytes from 'magic-bytes.js';
import multer from 'multer';
import { fileTooLarge } from '../../common/rules/documents.js';
import { invalidField, Refusal } from '../../common/rules/refusal.js';

/**
 * Reads the multipart `file` into `req.file.buffer`, so that a refused or interrupted upload never touches the disk.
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
    if (!req.file) throw invalidField('file', 'file_required');
    if (types) {
      req.file.mimeType = magicBytes.filetypemime(req.file.buffer).find((type) => types.includes(type));
      if (!req.file.mimeType) throw new Refusal(415, wrongType);
    }
    next();
  };
};
