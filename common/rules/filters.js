import { boolean, object } from 'yup';
import { QUESTION_SUBJECTS } from '../records/reference.js';
import { COURSE_KINDS } from './courses.js';
import { calendarDate, choice, GENDERS, reference, text, validate, wholeNumber } from './fields.js';
import { ROLES } from './permissions.js';
import { answerFilter } from './questions.js';
import { LEVELS } from './reference.js';
import { TEACHER_ROLES } from './teachers.js';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

/** What a list may be asked. Each query uses the filters that fit it. */
export const filterSchema = object({
  page: wholeNumber(1, 1_000_000),
  pageSize: wholeNumber(1, MAX_PAGE_SIZE, 'page_size_range'),
  search: text().max(200),
  sort: text().max(30),
  order: choice(['asc', 'desc']),
  lang: text().max(35),
  regionId: reference(),
  cooperativeId: reference(),
  specialtyId: reference(),
  extraSpecialtyId: reference(),
  projectId: reference(),
  unassigned: boolean(),
  courseId: reference(),
  studentId: reference(),
  itemId: reference(),
  parentId: reference(),
  gender: choice(GENDERS),
  role: choice([...TEACHER_ROLES, ...ROLES]),
  kind: choice(COURSE_KINDS),
  level: choice(LEVELS),
  about: choice(QUESTION_SUBJECTS),
  answer: answerFilter(),
  qualification: text().max(200),
  archived: boolean(),
  imported: boolean(),
  heldOn: calendarDate(),
  dismissed: boolean(),
  silent: boolean(),
  active: boolean(),
  sessionDate: calendarDate(),
  handedOn: calendarDate(),
});

/** Cleans only the filters that are given: going through all of them takes as long as reading a list. */
export const validateFilters = (query) =>
  validate(filterSchema.pick(Object.keys(filterSchema.fields).filter((name) => name in query)), { ...query });
