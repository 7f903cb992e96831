import { array, object } from 'yup';
import { calendarDate, choice, dateNotBefore, reference, references, text, wholeNumber } from './fields.js';

export const COURSE_KINDS = ['awareness', 'training', 'rehabilitation'];
export const MAX_CAPACITY = 500;

export const courseSchema = object({
  title: text().required().max(200),
  kind: choice(COURSE_KINDS).required(),
  specialtyId: reference().required(),
  subjectIds: references(100),
  villageId: reference().required(),
  startDate: calendarDate().required(),
  endDate: dateNotBefore('startDate').required(),
  capacity: wholeNumber(1, MAX_CAPACITY, 'capacity_range').required(),
  leadTeacherId: reference(),
  assistantIds: references(50).test(
    'apart',
    'lead_is_assistant',
    (ids, { parent }) => !ids.includes(parent.leadTeacherId),
  ),
});

export const enrollmentSchema = object({ studentIds: references(MAX_CAPACITY).min(1) });

/** The rows of a course's sheet of marks or scores, where no student comes twice. */
export const sheetRows = (rowSchema) =>
  array(rowSchema.required())
    .required()
    .min(1)
    .max(MAX_CAPACITY)
    .test('once', 'student_repeated', (rows) => new Set(rows.map((row) => row?.studentId)).size === rows.length);

export const courseStatus = ({ archivedAt, startDate, endDate }, today) => {
  if (archivedAt) return 'archived';
  if (today < startDate) return 'planned';
  return today <= endDate ? 'active' : 'finished';
};
