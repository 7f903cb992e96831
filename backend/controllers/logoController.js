import { LOGO_TYPES, MAX_LOGO_BYTES } from '../../common/rules/certificates.js';
import { uploading } from '../middleware/upload.js';
import { requirePrintableLogo } from '../services/certificates/logoCheck.js';
import { readLogo, removeLogo, storeLogo } from '../services/certificates/logoStore.js';
import { reading, writing } from './answers.js';

// As a data address, which an image can show without a token.
export const show = reading(async (db) => {
  const logo = await readLogo(db);
  return { dataUrl: logo && `data:${logo.mimeType};base64,${logo.bytes.toString('base64')}` };
});

export const save = [
  uploading({ maxBytes: MAX_LOGO_BYTES, types: LOGO_TYPES, wrongType: 'logo_type' }),
  (req, _res, next) => requirePrintableLogo(req.file.buffer).then(next),
  writing(200, (tx, { file }) => storeLogo(tx, { mimeType: file.mimeType, bytes: file.buffer })),
];

export const remove = writing(204, removeLogo);
