import { daysOf } from '../rules/dates.js';
import { calendarDate, choice, dateNotBefore, reference, references, text, wholeNumber } from '../rules/fields.js';
import { nameKeyOf } from '../rules/text.js';
import { ANCESTRY, MARK_COUNTS } from './columns.js';
import { OF_STUDENT } from './students.js';

export const COURSE_KINDS = ['awareness', 'training', 'rehabilitation'];
export const ATTACHMENT_KINDS = ['signedSheet', 'handoverList', 'photo', 'other'];
export const MAX_CAPACITY = 500;

/** The field of a row that belongs to a course, and is deleted with it. */
export const OF_COURSE = { pointsAt: 'courses', onDelete: 'cascade' };

// A day has one roll at most, so with more sessions than days the last could never be recorded.
const fitsTheDays = (sessions, { parent }) => {
  const hasDates = [parent.startDate, parent.endDate].every((date) => typeof date === 'string');
  return !(hasDates && typeof sessions === 'number' && daysOf(parent) > 0 && sessions > daysOf(parent));
};

export const courses = {
  key: ['id'],
  nameField: 'title',
  seen: 'byPlace',
  fields: {
    title: { rule: text().required().max(200) },
    kind: { rule: choice(COURSE_KINDS).required() },
    specialtyId: { rule: reference().required(), pointsAt: 'specialties' },
    subjectIds: { rule: references(100), pointsAt: 'subjects' },
    villageId: { rule: reference().required(), pointsAt: 'regions' },
    startDate: { rule: calendarDate().required() },
    endDate: { rule: dateNotBefore('startDate').required() },
    capacity: { rule: wholeNumber(1, MAX_CAPACITY, 'capacity_range').required() },
    plannedSessions: { rule: wholeNumber(1, 1000, 'sessions_range').test('fits', 'sessions_range', fitsTheDays) },
    projectId: { rule: reference(), pointsAt: 'projects' },
    // A past course that came in as a summary has this, and `importedDays` in its enrollments, instead of marks.
    importedSessions: {},
    headCountFemale: {},
    headCountMale: {},
    archivedAt: {},
    completionPercent: {},
  },
  automatic: ['id', ...ANCESTRY, 'sessionCount', 'updatedAt'],
  // A dormant course is long over though not archived, and devices keep none of its marks.
  internal: ['dormant'],
  searchKeys: { nameKey: ({ title }) => nameKeyOf(title) },
};

export const courseStaff = {
  key: ['courseId', 'teacherId'],
  fields: { courseId: OF_COURSE, teacherId: { pointsAt: 'teachers' }, role: {} },
};

export const evaluations = {
  key: ['courseId', 'teacherId'],
  // Only someone on a course's staff is evaluated, and that row already counts as a use of the teacher.
  fields: { courseId: OF_COURSE, teacherId: { pointsAt: 'teachers', onDelete: 'cascade' }, score: {}, comment: {} },
  automatic: ['id', 'createdBy', 'updatedAt'],
};

export const attachments = {
  key: ['id'],
  fields: {
    courseId: OF_COURSE,
    kind: { rule: choice(ATTACHMENT_KINDS).required() },
    sessionDate: { rule: calendarDate() },
    mimeType: {},
    sizeBytes: {},
    uploadedAt: {},
  },
  automatic: ['id'],
  internal: ['fileKey'],
  serverOnly: ['fileKey'],
};

export const certificates = {
  key: ['code'],
  fields: {
    code: { personal: true },
    // A revoked certificate must still answer "revoked" once its course is gone.
    courseId: { pointsAt: 'courses', onDelete: 'keep' },
    studentId: OF_STUDENT,
    facts: { type: 'object', personal: true },
    issuedAt: {},
    revokedAt: {},
  },
};

export const enrollments = {
  key: ['courseId', 'studentId'],
  seenWith: 'courseId',
  fields: { courseId: OF_COURSE, studentId: OF_STUDENT, scoreBefore: {}, scoreAfter: {}, importedDays: {} },
  automatic: ['id', 'enrolledAt', ...MARK_COUNTS, 'firstPresentOn', 'lastPresentOn'],
  serverOnly: ['id'],
};

export const attendance = {
  key: ['courseId', 'studentId', 'sessionDate'],
  seenWith: 'courseId',
  fields: {
    courseId: OF_COURSE,
    studentId: { ...OF_STUDENT, foundThrough: 'enrollments' },
    sessionDate: {},
    status: {},
    marked: { type: 'boolean', partOf: 'status' },
  },
  automatic: ['id', 'updatedAt'],
  serverOnly: ['id'],
};
