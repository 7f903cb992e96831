import { PassThrough } from 'node:stream';
import { todayOf } from '../../common/queries/settings.js';
import { openPeriodSchema } from '../../common/rules/dataOut.js';
import { validate } from '../../common/rules/fields.js';
import { readAtLength } from '../config/database.js';
import * as keys from '../services/dataOut/dataKeys.js';
import { writeCsv, writeWorkbook } from '../services/dataOut/files.js';
import { tablesInUse } from '../services/dataOut/tables.js';
import { reading, sendAnswer, writeFor, writing } from './answers.js';
import { downloading } from './downloading.js';

const LONGEST_STALL_MS = 5 * 60_000;

/** What `write` gives from one state of the register, so that its ids agree. A caller who stalls must not hold that for good. */
const streamOf = ({ site, query, dataKey, res }, write, asked) => {
  const filters = validate(openPeriodSchema, { ...query });
  if (dataKey?.projectId) filters.projectId = dataKey.projectId;
  const all = { ...asked, filters, withNames: dataKey?.withNames ?? true, now: new Date().toISOString() };
  const stream = new PassThrough();
  res.setTimeout(LONGEST_STALL_MS);
  readAtLength(site, (db) => write(db, all, stream)).catch((error) => stream.destroy(error));
  return stream;
};

export const workbook = downloading('workbook', async (req, { language, t }) => ({
  nameParts: [t('dataOut.fileName'), await todayOf(req.site.reader, Date.now())],
  extension: 'xlsx',
  body: streamOf(req, writeWorkbook, { language }),
}));

export const csv = (table) =>
  downloading('dataTable', (req, { language }) => ({
    nameParts: [table],
    extension: 'csv',
    body: streamOf(req, writeCsv, { table, language }),
    about: { values: { dataFile: `${table}.csv`, ...(req.dataKey && { networkAddress: req.ip }) } },
  }));

export const listTables = reading(async (db) => {
  const items = (await tablesInUse(db)).map((name) => ({ name, path: `/data/${name}.csv` }));
  return { items, total: items.length };
});

export const listKeys = reading(keys.listDataKeys);
export const showKey = reading(keys.getDataKey);
export const updateKey = writing(200, (tx, { params, body }) => keys.updateDataKey(tx, params.id, body));
export const revokeKey = writing(204, (tx, { params }) => keys.revokeDataKey(tx, params.id));

export const createKey = async (req, res) => {
  let key;
  // A request that is repeated under its Idempotency-Key makes no key, and so shows none.
  const answer = await writeFor(req, 201, (tx) => keys.insertDataKey(tx, req.body, (key = keys.newDataKey())));
  sendAnswer(res, answer.status === 201 ? { ...answer, body: { ...answer.body, key } } : answer);
};
