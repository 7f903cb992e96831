import * as links from '../controllers/downloadLinkController.js';
import * as files from '../controllers/exportController.js';
import { get, post } from './route.js';

export default [
  get('/students/export.xlsx', 'read', files.students),
  get('/courses/:id/report.pdf', 'figures', files.report),
  get('/courses/:id/documents.zip', 'edit', files.documents),
  post('/download-links', 'figures', links.create),
];
