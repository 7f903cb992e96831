import * as certificates from '../controllers/certificateController.js';
import * as papers from '../controllers/fieldPaperController.js';
import * as logo from '../controllers/logoController.js';
import * as results from '../controllers/resultsController.js';
import { limitVerifications } from '../middleware/verifyLimit.js';
import { del, get, post, put } from './route.js';

export default [
  put('/courses/:id/scores', 'edit', results.scores),
  put('/courses/:id/head-count', 'edit', results.headCount),

  post('/courses/:id/certificates', 'edit', certificates.issue),
  get('/courses/:id/certificates.pdf', 'read', certificates.printAll),
  get('/certificates/:code', 'public', limitVerifications, certificates.verify),
  get('/certificates/:code/certificate.pdf', 'read', certificates.printOne),
  post('/certificates/:code/revoke', 'administer', certificates.revoke),
  post('/certificates/:code/replace', 'administer', certificates.replace),

  get('/courses/:id/sign-in-sheet.pdf', 'read', papers.signInSheet),
  get('/courses/:id/undertakings.pdf', 'read', papers.undertakings),

  get('/settings/logo', 'read', logo.show),
  post('/settings/logo', 'administer', ...logo.save),
  del('/settings/logo', 'administer', logo.remove),
];
