import { object } from 'yup';
import { calendarDate, choice, reference, references, text, wholeNumber } from './fields.js';

export const COURSE_KINDS = ['awareness', 'training', 'rehabilitation'];
export const MAX_CAPACITY = 500;

export const courseSchema = object({
  title: text().required().max(200),
  kind: choice(COURSE_KINDS).required(),
  specialtyId: reference().required(),
  subjectIds: references(100),
  villageId: reference().required(),
  startDate: calendarDate().required(),
  endDate: calendarDate()
    .required()
    .test(
      'order',
      'end_before_start',
      (endDate, { parent }) => typeof parent.startDate !== 'string' || endDate >= parent.startDate,
    ),
  capacity: wholeNumber(1, MAX_CAPACITY, 'capacity_range').required(),
  leadTeacherId: reference(),
  assistantIds: references(50).test(
    'apart',
    'lead_is_assistant',
    (ids, { parent }) => !ids.includes(parent.leadTeacherId),
  ),
});

export const enrollmentSchema = object({ studentIds: references(MAX_CAPACITY).min(1) });

export const courseStatus = ({ archivedAt, startDate, endDate }, today) => {
  if (archivedAt) return 'archived';
  if (today < startDate) return 'planned';
  return today <= endDate ? 'active' : 'finished';
};
