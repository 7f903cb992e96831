import * as students from '../controllers/studentController.js';
import { del, get, post, put } from './route.js';

export default [
  get('/students', 'read', students.list),
  post('/students', 'edit', students.create),
  get('/students/:id', 'read', students.show),
  put('/students/:id', 'edit', students.update),
  del('/students/:id', 'edit', students.remove),
];
