import * as reports from '../controllers/reportController.js';
import { del, get, post } from './route.js';

export default [
  get('/reports/period', 'figures', reports.show),
  get('/reports/period.pdf', 'figures', reports.pdf),
  get('/reports/period.xlsx', 'figures', reports.spreadsheet),
  get('/reports/period/names', 'read', reports.names),
  get('/reports/period/names.xlsx', 'read', reports.namesFile),
  // It holds signed sheets, which are not for viewers.
  get('/reports/period/evidence.zip', 'edit', reports.evidence),

  get('/projects/:id/progress', 'figures', reports.progress),
  get('/projects/:id/progress.pdf', 'figures', reports.progressPdf),
  get('/projects/:id/progress.xlsx', 'figures', reports.progressSpreadsheet),

  get('/reports/coverage', 'figures', reports.coverage),
  get('/reports/coverage.xlsx', 'figures', reports.coverageFile),

  get('/reports/kept', 'figures', reports.listKept),
  post('/reports/kept', 'edit', reports.keep),
  get('/reports/kept/:id', 'figures', reports.showKept),
  get('/reports/kept/:id/report.pdf', 'figures', reports.keptPdf),
  get('/reports/kept/:id/report.xlsx', 'figures', reports.keptSpreadsheet),
  get('/reports/kept/:id/differences', 'figures', reports.differences),
  get('/reports/kept/:id/differences/records', 'read', reports.differingRecords),
  get('/reports/impact', 'read', reports.impact),
  del('/reports/kept/:id', 'administer', reports.removeKept),
];
