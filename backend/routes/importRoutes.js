import { MAX_IMPORT_BYTES } from '../../common/rules/imports.js';
import * as imports from '../controllers/importController.js';
import { uploading } from '../middleware/upload.js';
import { del, get, post } from './route.js';

const upload = uploading({ maxBytes: MAX_IMPORT_BYTES });

const routesOf = (kind, access) => [
  get(`/imports/${kind}`, access, imports.list(kind)),
  post(`/imports/${kind}`, access, upload, imports.run(kind)),
  get(`/imports/${kind}/template.xlsx`, access, imports.template(kind)),
  post(`/imports/${kind}/failed-rows.xlsx`, access, upload, imports.failedRows(kind)),
];

export default [
  ...routesOf('students', 'edit'),
  ...routesOf('participations', 'edit'),
  ...routesOf('regions', 'administer'),
  get('/imports/:id', 'edit', imports.show),
  get('/imports/:id/undo', 'edit', imports.showUndo),
  del('/imports/:id', 'edit', imports.undo),
];
