import * as attendance from '../controllers/attendanceController.js';
import * as courses from '../controllers/courseController.js';
import * as enrollments from '../controllers/enrollmentController.js';
import * as evaluations from '../controllers/evaluationController.js';
import { del, get, post, put } from './route.js';

export default [
  get('/courses', 'read', courses.list),
  post('/courses', 'edit', courses.create),
  get('/courses/:id', 'read', courses.show),
  put('/courses/:id', 'edit', courses.update),
  del('/courses/:id', 'edit', courses.remove),
  post('/courses/:id/archive', 'edit', courses.archive),
  post('/courses/:id/unarchive', 'administer', courses.unarchive),

  get('/courses/:id/enrollments', 'read', enrollments.list),
  post('/courses/:id/enrollments', 'edit', enrollments.create),
  del('/courses/:id/enrollments/:studentId', 'edit', enrollments.remove),

  get('/courses/:id/sessions', 'read', attendance.sessions),
  get('/courses/:id/attendance', 'read', attendance.list),
  put('/courses/:id/attendance', 'edit', attendance.save),
  del('/courses/:id/attendance', 'edit', attendance.remove),

  get('/courses/:id/evaluations', 'read', evaluations.list),
  get('/courses/:id/evaluations/:teacherId', 'read', evaluations.show),
  put('/courses/:id/evaluations/:teacherId', 'edit', evaluations.save),
  del('/courses/:id/evaluations/:teacherId', 'edit', evaluations.remove),
];
