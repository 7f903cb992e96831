import * as reports from '../controllers/reportController.js';
import { del, get, post } from './route.js';

export default [
  get('/reports/period', 'read', reports.show),
  get('/reports/period.pdf', 'read', reports.pdf),
  get('/reports/period.xlsx', 'read', reports.spreadsheet),
  get('/reports/period/names', 'read', reports.names),

  get('/reports/kept', 'read', reports.listKept),
  post('/reports/kept', 'edit', reports.keep),
  get('/reports/kept/:id', 'read', reports.showKept),
  get('/reports/kept/:id/report.pdf', 'read', reports.keptPdf),
  get('/reports/kept/:id/report.xlsx', 'read', reports.keptSpreadsheet),
  del('/reports/kept/:id', 'administer', reports.removeKept),
];
