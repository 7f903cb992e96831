import * as courses from '../controllers/courseController.js';
import { del, post, put } from './route.js';

export default [
  post('/courses', 'edit', courses.create),
  put('/courses/:id', 'edit', courses.update),
  del('/courses/:id', 'edit', courses.remove),
  post('/courses/:id/archive', 'edit', courses.archive),
  post('/courses/:id/unarchive', 'administer', courses.unarchive),
];
