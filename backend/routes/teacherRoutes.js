import * as teachers from '../controllers/teacherController.js';
import { del, post, put } from './route.js';

export default [
  post('/teachers', 'edit', teachers.create),
  put('/teachers/:id', 'edit', teachers.update),
  del('/teachers/:id', 'edit', teachers.remove),
];
