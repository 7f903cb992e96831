import { openPeriodSchema } from '../../common/rules/dataOut.js';
import { validate } from '../../common/rules/fields.js';
import * as keys from '../services/dataOut/dataKeys.js';
import { tableAsCsv, tablesAsWorkbook } from '../services/dataOut/files.js';
import { tablesInUse } from '../services/dataOut/tables.js';
import { reading, sendAnswer, writeFor, writing } from './answers.js';
import { exporting } from './downloading.js';

const askedBy = ({ query, dataKey }) => {
  const filters = validate(openPeriodSchema, { ...query });
  if (dataKey?.projectId) filters.projectId = dataKey.projectId;
  return { filters, withNames: dataKey?.withNames ?? true };
};

export const workbook = exporting('workbook', tablesAsWorkbook, askedBy);

export const csv = (table) =>
  exporting('dataTable', tableAsCsv, (req) => ({
    ...askedBy(req),
    table,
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
