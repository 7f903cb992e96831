import { createTeacher, deleteTeacher, updateTeacher } from '../services/teacherService.js';
import { writing } from './answers.js';

export const create = writing(201, (tx, { body }) => createTeacher(tx, body));
export const update = writing(200, (tx, { params, body }) => updateTeacher(tx, params.id, body));
export const remove = writing(204, (tx, { params }) => deleteTeacher(tx, params.id));
