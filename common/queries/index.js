import { typedPersonSchema } from '../rules/duplicates.js';
import { validate } from '../rules/fields.js';
import { validateFilters } from '../rules/filters.js';
import { REFERENCE_TABLES } from '../rules/reference.js';
import { listAttachments } from './attachments.js';
import { listMarks, listSessions } from './attendance.js';
import { getResults, listCourseCertificates, listStudentCertificates } from './certificates.js';
import { getCourse, listCourses } from './courses.js';
import { getDashboard } from './dashboard.js';
import { listDueVillages, listDueVisits } from './dueVisits.js';
import { listLikelyMatches } from './duplicates.js';
import { listEnrollments } from './enrollments.js';
import { getEvaluation, listEvaluations } from './evaluations.js';
import { getIndicator, listIndicators } from './indicators.js';
import { listCourseKits, listDoubleHandovers } from './kits.js';
import { getOutcomeOf, listOutcomesOf } from './outcomes.js';
import { getItemOf, getReference, listItemsOf } from './reference.js';
import { getSettings } from './settings.js';
import { listStudents } from './studentList.js';
import { getStudent } from './students.js';
import { getTeacher, listQualifications, listTeachers } from './teachers.js';
import { getToDo, listToDo, toDoSchema } from './toDo/index.js';

/**
 * The reads that a device can answer from its copy, by the route at which the server answers them.
 * Each takes `(db, params, now)`, where `params` holds the route's parameters and the filters.
 */
export const SHARED_READS = {
  '/settings': getSettings,
  '/reference': getReference,
  ...Object.fromEntries(
    REFERENCE_TABLES.flatMap((table) => [
      [`/${table}`, listItemsOf(table)],
      [`/${table}/:id`, getItemOf(table)],
    ]),
  ),
  '/indicators': listIndicators,
  '/indicators/:id': getIndicator,
  '/dashboard': getDashboard,
  '/to-do': getToDo,
  '/to-do/:line': listToDo,
  '/students': listStudents,
  '/students/:id': getStudent,
  '/likely-matches': listLikelyMatches,
  '/teachers': listTeachers,
  '/teachers/:id': getTeacher,
  '/qualifications': listQualifications,
  '/courses': listCourses,
  '/courses/:id': getCourse,
  '/courses/:id/enrollments': listEnrollments,
  '/courses/:id/sessions': listSessions,
  '/courses/:id/attendance': listMarks,
  '/courses/:id/evaluations': listEvaluations,
  '/courses/:id/evaluations/:teacherId': getEvaluation,
  '/courses/:id/attachments': listAttachments,
  '/courses/:id/results': getResults,
  '/courses/:id/certificates': listCourseCertificates,
  '/students/:id/certificates': listStudentCertificates,
  '/follow-ups': listOutcomesOf('followUps'),
  '/follow-ups/:id': getOutcomeOf('followUps'),
  '/due-visits': listDueVisits,
  '/due-visits/villages': listDueVillages,
  '/handovers': listOutcomesOf('handovers'),
  '/handovers/:id': getOutcomeOf('handovers'),
  '/double-handovers': listDoubleHandovers,
  '/courses/:id/kits': listCourseKits,
};

const NAMING_NO_STUDENT = [
  ...['/settings', '/reference', '/dashboard', '/courses', '/courses/:id', '/courses/:id/sessions'],
  ...[...REFERENCE_TABLES, 'indicators'].flatMap((table) => [`/${table}`, `/${table}/:id`]),
];

export const permissionToRead = (route) => (NAMING_NO_STUDENT.includes(route) ? 'figures' : 'read');

// Every other read takes a list's filters.
const QUERY_SCHEMAS = { '/likely-matches': typedPersonSchema, '/to-do': toDoSchema, '/to-do/:line': toDoSchema };

/** Answers one of `SHARED_READS`, on the server or a device. `params` are the route's, and `query` is not yet checked. */
export const readShared = async (db, route, { params, query }, now) => {
  const asked = QUERY_SCHEMAS[route] ? validate(QUERY_SCHEMAS[route], { ...query }) : validateFilters(query);
  return SHARED_READS[route](db, { ...asked, ...params }, now);
};
