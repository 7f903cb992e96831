import * as reports from '../controllers/reportController.js';
import { del, get, post } from './route.js';

export default [
  get('/reports/period', 'figures', reports.show),
  get('/reports/period.pdf', 'figures', reports.pdf),
  get('/reports/period.xlsx', 'figures', reports.spreadsheet),
  get('/reports/period/names', 'read', reports.names),

  get('/reports/kept', 'figures', reports.listKept),
  post('/reports/kept', 'edit', reports.keep),
  get('/reports/kept/:id', 'figures', reports.showKept),
  get('/reports/kept/:id/report.pdf', 'figures', reports.keptPdf),
  get('/reports/kept/:id/report.xlsx', 'figures', reports.keptSpreadsheet),
  del('/reports/kept/:id', 'administer', reports.removeKept),
];
