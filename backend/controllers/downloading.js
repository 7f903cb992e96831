import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { formatter } from '../../common/locales/format.js';
import { translator } from '../../common/locales/index.js';
import { languageSchema } from '../../common/rules/accounts.js';
import { validate } from '../../common/rules/fields.js';
import { describeForLog } from '../config/logger.js';
import { noteUse } from '../services/dataOut/dataKeys.js';
import { LINK_LIFETIME_MS } from '../services/downloads/downloadLinks.js';
import { fileName } from '../services/downloads/fileNames.js';
import { runWrite } from '../services/writes/runWrite.js';

// Only a shutdown waits for this: a download must not queue behind an import.
const noteInHistory = ({ site, user, dataKey }, entity, about) => {
  const note = async (tx) => {
    tx.note('download', entity, about);
    if (dataKey) await noteUse(tx, dataKey.id);
  };
  const noting = runWrite(site, user ?? dataKey, note)
    .catch((error) => site.log.error('download not noted', describeForLog(error)))
    .finally(() => site.unfinished.delete(noting));
  site.unfinished.add(noting);
};

const describeFile = (req, res, { name, size }) => {
  res.attachment(name).set('Sanara-File-Name', encodeURIComponent(name));
  if (size) res.set('Content-Length', size);
  // A page has no other way to learn that the browser has begun to save a link.
  if (req.ticket) res.cookie(`started-${req.ticket}`, '1', { maxAge: LINK_LIFETIME_MS, sameSite: 'strict' });
};

const unlessClientLeft = (error) => {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
};

/**
 * A handler that sends the file which `prepare(req, { language, t, format })` gives, as
 * `{ nameParts, extension, body, size, about }`. `body` is a buffer or a stream.
 * History gets `entity` and `about`, the `{ courseId, studentId }` concerned.
 */
export const downloading = (entity, prepare) => async (req, res) => {
  const language = validate(languageSchema, { ...req.query }).lang;
  const wording = { language, t: translator(language), format: formatter(language) };
  const { nameParts, extension, body, size = body.length, about } = await prepare(req, wording);
  const stream = Buffer.isBuffer(body) ? Readable.from(body) : body;
  // Until the first bytes are ready, a failure can still be answered as an error.
  await once(stream, 'readable');
  describeFile(req, res, { name: fileName(nameParts, extension), size });
  if (req.method === 'GET') noteInHistory(req, entity, about);
  await pipeline(stream, res).catch(unlessClientLeft);
};
