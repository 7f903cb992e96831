import { array, object } from 'yup';
import { schemaOf } from '../records/columns.js';
import { COURSE_KINDS, courses, MAX_CAPACITY } from '../records/courses.js';
import { daysOf } from './dates.js';
import { reference, references } from './fields.js';

export { COURSE_KINDS, MAX_CAPACITY };

export const courseSchema = schemaOf(courses).shape({
  leadTeacherId: reference(),
  assistantIds: references(50).test(
    'apart',
    'lead_is_assistant',
    (ids, { parent }) => !ids.includes(parent.leadTeacherId),
  ),
});

/** The form of a course held again at another `placeAndDates`, with those of its `teachers` who are still active. */
export const rerunOf = (course, placeAndDates, teachers) => {
  const isActive = (teacherId) => teachers.some(({ id, active }) => id === teacherId && active);
  return {
    ...Object.fromEntries(Object.keys(courseSchema.fields).map((name) => [name, course[name]])),
    ...placeAndDates,
    plannedSessions: course.plannedSessions && Math.min(course.plannedSessions, daysOf(placeAndDates)),
    leadTeacherId: isActive(course.leadTeacherId) ? course.leadTeacherId : null,
    assistantIds: course.assistantIds.filter(isActive),
  };
};

export const enrollmentSchema = object({ studentIds: references(MAX_CAPACITY).min(1) });

/** The rows of a roll call or a list of scores, where no student comes twice. */
export const studentRows = (rowSchema) =>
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

/** True for a course whose head count the reports take in. One of another kind keeps its figures, but they don't count. */
export const hasCrowd = ({ kind, headCountFemale, headCountMale }) =>
  kind === 'awareness' && headCountFemale + headCountMale > 0;
