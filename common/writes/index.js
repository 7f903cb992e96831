import { saveAttendance } from './attendance.js';
import { enrollStudents } from './enrollments.js';
import { saveEvaluation } from './evaluations.js';
import { createStudent, deleteStudent, updateStudent } from './students.js';

/**
 * The writes that a device can queue. Each has three parts:
 * - `check(tx, input)` gives the cleaned values or throws a refusal. It changes nothing.
 * - `apply(tx, values)` changes the tables and never refuses: a device runs it again after each pull,
 *   when the write may already have landed or its records may be gone.
 * - `request(values)` is the call that makes the server do both.
 */
export const QUEUED_WRITES = {
  createStudent,
  updateStudent,
  deleteStudent,
  enrollStudents,
  saveAttendance,
  saveEvaluation,
};

/** In `known`, `check` may leave the rows that it read, so that `apply` need not read them again. */
export const checkAndApply = async (tx, write, input, known = {}) => {
  const values = await write.check(tx, input, known);
  await write.apply(tx, values, known);
  return values;
};
