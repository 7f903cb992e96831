import { deleteSession, saveAttendance } from './attendance.js';
import { enrollStudents, unenrollStudent } from './enrollments.js';
import { deleteEvaluation, saveEvaluation } from './evaluations.js';
import { createStudent, deleteStudent, updateStudent } from './students.js';

/**
 * Every write to the register. The backend makes a route of each, and a device can hold back those marked `queued`.
 * - `method`, `path`, `status` and `access` describe the route. The path's parameters are fields of the input.
 * - `creates` names the table in which the input's `id` is a new record, and `schema` says what the caller sends.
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
  enrollStudents,
  unenrollStudent,
  saveAttendance,
  deleteSession,
  saveEvaluation,
  deleteEvaluation,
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
