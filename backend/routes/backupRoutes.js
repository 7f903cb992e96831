import * as backups from '../controllers/backupController.js';
import { limitPasswordGuesses } from '../middleware/accountLimits.js';
import { get, post } from './route.js';

export default [
  get('/backups', 'administer', backups.status),
  post('/backups/snapshots', 'administer', backups.snapshotNow),
  get('/backups/archive.zip', 'administer', backups.archive),
  post('/backups/key', 'administer', ...limitPasswordGuesses, backups.showKey),
  post('/backups/key.pdf', 'administer', ...limitPasswordGuesses, backups.printKey),
  post('/backups/key/confirm', 'administer', backups.confirmKey),
];
