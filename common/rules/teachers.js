import { object } from 'yup';
import { schemaOf } from '../records/columns.js';
import { TEACHER_ROLES, teachers } from '../records/teachers.js';
import { paragraph, text, wholeNumber } from './fields.js';

export { TEACHER_ROLES };

export const teacherSchema = schemaOf(teachers);

export const evaluationSchema = object({
  score: wholeNumber(1, 5, 'score_range').required('score_range'),
  comment: paragraph().max(2000, 'comment_length'),
  updatedAt: text(),
});

/** The mean to two decimals, or null with no scores. */
export const averageScore = (total, count) => (count > 0 ? Math.round((total * 100) / count) / 100 : null);
