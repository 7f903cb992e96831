import * as certificates from '../controllers/certificateController.js';
import * as papers from '../controllers/fieldPaperController.js';
import * as logo from '../controllers/logoController.js';
import { limitVerifications } from '../middleware/rateLimits.js';
import { del, get, post } from './route.js';

export default [
  get('/courses/:id/certificates.pdf', 'read', certificates.printAll),
  get('/certificates/:code', 'public', limitVerifications, certificates.verify),
  get('/certificates/:code/certificate.pdf', 'read', certificates.printOne),

  get('/courses/:id/sign-in-sheet.pdf', 'read', papers.signInSheet),
  get('/courses/:id/undertakings.pdf', 'read', papers.undertakings),
  get('/courses/:id/handover-list.pdf', 'read', papers.handoverList),

  get('/settings/logo', 'figures', logo.show),
  post('/settings/logo', 'administer', ...logo.save),
  del('/settings/logo', 'administer', logo.remove),
];
