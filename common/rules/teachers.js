import { array, object } from 'yup';
import { choice, flag, GENDERS, paragraph, personName, phone, references, text, wholeNumber } from './fields.js';
import { cleanLine } from './text.js';

export const TEACHER_ROLES = ['teacher', 'assistant'];

// A form gives one text with a qualification on each line.
const filledLines = (_, typed) => {
  const lines = typeof typed === 'string' ? typed.split('\n') : (typed ?? []);
  return Array.isArray(lines) ? lines.filter((line) => typeof line !== 'string' || cleanLine(line)) : lines;
};

export const teacherSchema = object({
  name: personName(),
  gender: choice(GENDERS).required(),
  role: choice(TEACHER_ROLES).required(),
  phone: phone(),
  specialtyIds: references(100),
  qualifications: array(text().required())
    .transform(filledLines)
    .max(30)
    .test('length', 'line_length', (lines) => lines.every((line) => !(line?.length > 200)))
    .default([]),
  active: flag(true),
});

export const evaluationSchema = object({
  score: wholeNumber(1, 5, 'score_range').required('score_range'),
  comment: paragraph().max(2000, 'comment_length'),
  updatedAt: text(),
});

/** The mean to two decimals, or null with no scores. */
export const averageScore = (total, count) => (count > 0 ? Math.round((total * 100) / count) / 100 : null);
