import * as backups from '../controllers/backupController.js';
import { get, post } from './route.js';

export default [
  get('/backups', 'administer', backups.status),
  post('/backups/snapshots', 'administer', backups.snapshotNow),
  get('/backups/archive.zip', 'administer', backups.archive),
];
