import * as data from '../controllers/dataController.js';
import { DATA_TABLES } from '../services/dataOut/tables.js';
import { del, get, post, put } from './route.js';

export default [
  get('/exports/register.xlsx', 'read', data.workbook),
  get('/data', 'read', data.listTables),
  ...Object.keys(DATA_TABLES).map((table) => get(`/data/${table}.csv`, 'data', data.csv(table))),

  get('/data-keys', 'administer', data.listKeys),
  post('/data-keys', 'administer', data.createKey),
  get('/data-keys/:id', 'administer', data.showKey),
  put('/data-keys/:id', 'administer', data.updateKey),
  del('/data-keys/:id', 'administer', data.revokeKey),
];
