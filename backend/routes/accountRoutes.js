import * as signIns from '../controllers/signInController.js';
import { get, post } from './route.js';

export default [
  post('/auth/login', 'public', signIns.start),
  post('/auth/logout', 'signedIn', signIns.end),
  get('/auth/me', 'signedIn', signIns.show),
];
