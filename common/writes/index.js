import * as attachments from './attachments.js';
import * as attendance from './attendance.js';
import * as certificates from './certificates.js';
import * as courses from './courses.js';
import * as documents from './documents.js';
import * as enrollments from './enrollments.js';
import * as evaluations from './evaluations.js';
import { followingListMerges } from './lateWrites.js';
import * as merges from './merges.js';
import * as outcomes from './outcomes.js';
import * as projects from './projects.js';
import * as proposals from './proposals.js';
import * as questions from './questions.js';
import * as reference from './reference.js';
import * as results from './results.js';
import * as settings from './settings.js';
import * as students from './students.js';
import * as teachers from './teachers.js';

const FILES = [
  students,
  attendance,
  enrollments,
  evaluations,
  courses,
  results,
  certificates,
  documents,
  attachments,
  outcomes,
  merges,
  teachers,
  reference,
  proposals,
  projects,
  questions,
  settings,
];

/**
 * Every write to the register, by its kind: the name that its file exports it under, which devices store.
 * The backend makes a route of each, and a device can hold back those that are `queued`.
 * - `method`, `path`, `status` and `access` describe the route. The path's parameters are fields of the input.
 * - `creates` names the table in which the input's `id` is a new record, and `schema` says what the caller sends.
 * - `takesFile` marks an upload, whose own route stores the file, and adds its `fileKey`, `mimeType` and `sizeBytes`.
 * - `check(tx, input, known)` gives the cleaned values or throws a refusal. It changes nothing, and may leave in
 *   `known` the rows that it read. On a device, `known.isCopy` is true.
 * - `apply(tx, values, known)` changes the tables and never refuses. A device runs it again after each pull, without
 *   `known`, when the write may already have landed or its records may be gone.
 * - `answer(tx, values, known)` gives the body of the server's reply, if it has one.
 */
export const WRITES = Object.fromEntries(
  FILES.flatMap(Object.entries)
    .filter(([, exported]) => exported.path)
    .map(([kind, write]) => [kind, followingListMerges(write)]),
);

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
