import * as site from '../controllers/siteController.js';
import { get, put } from './route.js';

export default [
  get('/health', 'public', site.health),
  get('/changes', 'read', site.changes),
  get('/dashboard', 'read', site.dashboard),
  get('/settings', 'read', site.settings),
  put('/settings', 'administer', site.saveSettings),
];
