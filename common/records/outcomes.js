import { boolean } from 'yup';
import { calendarDate, choice, paragraph, reference, references, wholeNumber } from '../rules/fields.js';
import { answersAbout } from './answers.js';
import { OF_STUDENT } from './students.js';

export const VISIT_OUTCOMES = ['interviewed', 'notFound', 'moved', 'died', 'refused'];

/** What follows a course is the student's record. It may name an archived course, and keeps that from being deleted. */
const afterCourse = (fields) => ({
  key: ['id'],
  seenWith: 'studentId',
  fields: {
    studentId: { ...OF_STUDENT, rule: reference().required() },
    courseId: { pointsAt: 'courses', rule: reference().required() },
    ...fields,
  },
  automatic: ['id', 'updatedAt'],
});

export const followUps = afterCourse({
  visitDate: { rule: calendarDate().required() },
  outcome: { rule: choice(VISIT_OUTCOMES).required() },
  applying: { rule: boolean().nullable().default(null) },
  subjectIds: { rule: references(100), pointsAt: 'subjects' },
  answers: answersAbout('followUp'),
  note: { rule: paragraph().max(1000), personal: true, sensitive: true },
});

export const handovers = afterCourse({
  itemId: { rule: reference().required(), pointsAt: 'items' },
  quantity: { rule: wholeNumber(1, 1_000_000, 'quantity_range').required().default(1) },
  handedOn: { rule: calendarDate().required() },
  // Which time the giver took this to be that the student got the item. Two that agree were made unaware of each other.
  nthTime: { rule: wholeNumber(1, 10_000).required().default(1) },
});
