import * as site from '../controllers/siteController.js';
import { get } from './route.js';

export default [
  get('/health', 'public', site.health),
  get('/changes', 'read', site.changes),
  get('/site/to-do', 'administer', site.toDo),
];
