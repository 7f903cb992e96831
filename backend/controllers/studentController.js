import { getStudent, listStudents } from '../../common/queries/students.js';
import { editStudent, eraseStudent, registerStudent } from '../services/studentService.js';
import { reading, writing } from './answers.js';

export const list = reading(listStudents);
export const show = reading(getStudent);
export const create = writing(201, (tx, { body }) => registerStudent(tx, body));
export const update = writing(200, (tx, { params, body }) => editStudent(tx, params.id, body));
export const remove = writing(204, (tx, { params, query }) => eraseStudent(tx, params.id, query.updatedAt));
