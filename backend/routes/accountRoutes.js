import * as devices from '../controllers/deviceController.js';
import * as mail from '../controllers/mailController.js';
import * as recovery from '../controllers/recoveryController.js';
import * as setup from '../controllers/setupController.js';
import * as signIns from '../controllers/signInController.js';
import * as users from '../controllers/userController.js';
import { limitCodeGuesses, limitCodeRequests, limitPasswordGuesses } from '../middleware/accountLimits.js';
import { del, get, post, put } from './route.js';

export default [
  get('/time-zones', 'public', setup.timeZones),
  post('/auth/setup', 'public', setup.finish),

  get('/auth/options', 'public', signIns.options),
  post('/auth/login', 'public', ...limitPasswordGuesses, signIns.start),
  post('/auth/logout', 'signedIn', signIns.end),
  post('/auth/logout/late', 'public', signIns.endLate),
  get('/auth/me', 'signedIn', signIns.show),
  post('/auth/password', 'signedIn', ...limitPasswordGuesses, signIns.changePassword),
  post('/auth/password/check', 'signedIn', ...limitPasswordGuesses, signIns.checkPassword),

  post('/auth/recovery', 'public', ...limitCodeRequests, recovery.request),
  post('/auth/recovery/check', 'public', ...limitCodeGuesses, recovery.check),
  post('/auth/recovery/password', 'public', ...limitCodeGuesses, recovery.finish),

  get('/users', 'administer', users.list),
  post('/users', 'administer', users.create),
  get('/users/:id', 'administer', users.show),
  put('/users/:id', 'administer', users.update),
  del('/users/:id', 'administer', users.remove),
  post('/users/:id/password', 'administer', users.setTemporaryPassword),

  get('/devices', 'administer', devices.list),
  del('/devices/:id', 'administer', devices.revoke),

  get('/settings/email', 'administer', mail.show),
  put('/settings/email', 'administer', mail.save),
  del('/settings/email', 'administer', mail.remove),
  post('/settings/email/test', 'administer', mail.test),
];
