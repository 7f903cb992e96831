import * as teachers from '../controllers/teacherController.js';
import { del, get, post, put } from './route.js';

export default [
  get('/teachers', 'read', teachers.list),
  post('/teachers', 'edit', teachers.create),
  get('/teachers/:id', 'read', teachers.show),
  put('/teachers/:id', 'edit', teachers.update),
  del('/teachers/:id', 'edit', teachers.remove),
  get('/qualifications', 'read', teachers.qualifications),
];
