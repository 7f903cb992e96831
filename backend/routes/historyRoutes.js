import * as history from '../controllers/historyController.js';
import { get } from './route.js';

export default [
  get('/history', 'administer', history.all),
  get('/history/users', 'administer', history.users),
  get('/students/:id/history', 'read', history.ofStudent),
  get('/courses/:id/history', 'read', history.ofCourse),
];
