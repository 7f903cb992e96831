import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { languageSchema } from '../../common/rules/accounts.js';
import { validate } from '../../common/rules/fields.js';
import { describeForLog } from '../config/logger.js';
import { noteUse } from '../services/dataOut/dataKeys.js';
import { LINK_LIFETIME_MS } from '../services/downloads/downloadLinks.js';
import { fileName } from '../services/downloads/fileNames.js';
import { wordingOf } from '../services/downloads/wording.js';
import { readAsFile } from '../services/readers/pool.js';
import { runWrite } from '../services/writes/runWrite.js';
import { hasLeft } from './answers.js';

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
  const wording = wordingOf(validate(languageSchema, { ...req.query }).lang);
  const { nameParts, extension, body, size = body.length, about } = await prepare(req, wording);
  const stream = Buffer.isBuffer(body) ? Readable.from(body) : body;
  // Until the first bytes are ready, a failure can still be answered as an error.
  await once(stream, 'readable');
  describeFile(req, res, { name: fileName(nameParts, extension), size });
  if (req.method === 'GET') noteInHistory(req, entity, about);
  await pipeline(stream, res).catch(unlessClientLeft);
};

/** `downloading`, for a long file that a worker's `job` makes. That is given `askedBy(req)` and the `language`. */
export const exporting = (entity, job, askedBy, lane) =>
  downloading(entity, (req, { language }) =>
    readAsFile(req.site, job, { ...askedBy(req), language }, hasLeft(req), lane),
  );
