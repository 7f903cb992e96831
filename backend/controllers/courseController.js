import { archiveCourse, createCourse, deleteCourse, unarchiveCourse, updateCourse } from '../services/courseService.js';
import { writing } from './answers.js';

export const create = writing(201, (tx, { body }) => createCourse(tx, body));
export const update = writing(200, (tx, { params, body }) => updateCourse(tx, params.id, body));
export const remove = writing(204, (tx, { params }) => deleteCourse(tx, params.id));
export const archive = writing(200, (tx, { params }) => archiveCourse(tx, params.id));
export const unarchive = writing(200, (tx, { params }) => unarchiveCourse(tx, params.id));
