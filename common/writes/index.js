import { deleteSession, saveAttendance } from './attendance.js';
import { issueCertificates, replaceCertificate, revokeCertificate } from './certificates.js';
import { archiveCourse, createCourse, deleteCourse, unarchiveCourse, updateCourse } from './courses.js';
import { deleteDocument, saveDocument } from './documents.js';
import { enrollStudents, unenrollStudent } from './enrollments.js';
import { deleteEvaluation, saveEvaluation } from './evaluations.js';
import { mergeStudents } from './merges.js';
import { addTrainingFields, listWrites } from './reference.js';
import { saveHeadCount, saveScores } from './results.js';
import { changeSettings } from './settings.js';
import { createStudent, deleteStudent, updateStudent } from './students.js';
import { createTeacher, deleteTeacher, updateTeacher } from './teachers.js';

/**
 * Every write to the register. The backend makes a route of each, and a device can hold back those marked `queued`.
 * - `method`, `path`, `status` and `access` describe the route. The path's parameters are fields of the input.
 * - `creates` names the table in which the input's `id` is a new record, and `schema` says what the caller sends.
 * - `takesFile` marks an upload, whose own route stores the file first.
 * - `check(tx, input, known)` gives the cleaned values or throws a refusal. It changes nothing, and may leave in
 *   `known` the rows that it read.
 * - `apply(tx, values, known)` changes the tables and never refuses. A device runs it again after each pull, without
 *   `known`, when the write may already have landed or its records may be gone.
 * - `answer(tx, values, known)` gives the body of the server's reply, if it has one.
 */
export const WRITES = {
  createStudent,
  updateStudent,
  deleteStudent,
  mergeStudents,
  saveDocument,
  deleteDocument,
  createCourse,
  updateCourse,
  deleteCourse,
  archiveCourse,
  unarchiveCourse,
  enrollStudents,
  unenrollStudent,
  saveAttendance,
  deleteSession,
  saveEvaluation,
  deleteEvaluation,
  saveScores,
  saveHeadCount,
  issueCertificates,
  revokeCertificate,
  replaceCertificate,
  createTeacher,
  updateTeacher,
  deleteTeacher,
  ...listWrites('regions', 'Region'),
  ...listWrites('cooperatives', 'Cooperative'),
  ...listWrites('specialties', 'Specialty'),
  ...listWrites('subjects', 'Subject'),
  addTrainingFields,
  changeSettings,
};

export const QUEUED_WRITES = Object.fromEntries(Object.entries(WRITES).filter(([, write]) => write.queued));

/** The call to a route, as axios takes it. The values that its path doesn't name go in the query or the body. */
export const requestFor = ({ method, path }, values) => {
  const others = { ...values };
  const url = path.replace(/:(\w+)/g, (_match, name) => {
    delete others[name];
    return encodeURIComponent(values[name]);
  });
  return { method, url, [['get', 'delete'].includes(method) ? 'params' : 'data']: others };
};
