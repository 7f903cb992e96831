import { listEnrollments } from '../../common/queries/enrollments.js';
import { enroll, unenroll } from '../services/enrollmentService.js';
import { reading, writing } from './answers.js';

export const list = reading(listEnrollments);
export const create = writing(201, (tx, { params, body }) => enroll(tx, params.id, body));
export const remove = writing(204, (tx, { params }) => unenroll(tx, params.id, params.studentId));
