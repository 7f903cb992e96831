import { survivorsOf } from '../../../../common/queries/students.js';
import { listWrites, listWritesAfter, narrowWrite } from '../queue/queue.js';
import { partsOf, studentOf, studentsOf } from '../queue/writeKinds.js';

// What a user typed last stands: a write that is held never brings back a value that they have since replaced.

const EDITS = ['updateStudent', 'saveAttendance', 'saveEvaluation'];

// A sheet whose date is in doubt may be about another session.
const editsKnownRecords = ({ kind, refusal }) => EDITS.includes(kind) && refusal?.code !== 'date_unconfirmed';

const fieldsOf = ({ input: { id, updatedAt, ...fields } }) => Object.keys(fields);

const changedFields = (edit) => fieldsOf(edit).filter((field) => !edit.untouched?.includes(field));

/** A student's edit is overtaken field by field, by those later edits whose changes are known. */
const withLaterFields = (edit, laterEdits) => {
  const retyped = Object.fromEntries(
    laterEdits
      .filter((later) => later.untouched)
      .flatMap((later) => changedFields(later).map((field) => [field, later.input[field]])),
  );
  if (Object.keys(retyped).length === 0) return null;
  const isOwn = (field) => !(field in retyped) && edit.input[field] !== edit.refusal?.current?.[field];
  return {
    parts: changedFields(edit).some(isOwn) ? [{ ...edit.input, ...retyped }] : [],
    untouched: edit.untouched?.filter((field) => !(field in retyped)),
  };
};

/** What the later of `others` leave of a write, as `{ parts, untouched }`, or null if they leave it whole. */
export const remainderOf = async ({ db }, write, others) => {
  const later = others.filter(
    (other) => other.kind === write.kind && other.position > write.position && editsKnownRecords(other),
  );
  if (later.length === 0 || !editsKnownRecords(write)) return null;
  const survivorOf = await survivorsOf(db, [...new Set([write, ...later].flatMap(studentsOf))]);
  const recordOf = ({ input }, part) =>
    [input.courseId, input.sessionDate, input.teacherId, survivorOf(studentOf(part))].join();
  const recordsSetBy = (other) =>
    partsOf(other)
      .filter((part) => part.marked !== false)
      .map((part) => recordOf(other, part));

  if (write.kind === 'updateStudent') {
    const ofSameStudent = later.filter((other) => recordOf(other, other.input) === recordOf(write, write.input));
    return withLaterFields(write, ofSameStudent);
  }
  const overtaken = new Set(later.flatMap(recordsSetBy));
  const parts = partsOf(write).filter((part) => !overtaken.has(recordOf(write, part)));
  return parts.length < partsOf(write).length ? { parts } : null;
};

/** Takes out of each of `writes` what the later of `others` replace. */
export const dropOvertaken = async (tx, writes, others) => {
  for (const write of writes) {
    const remainder = await remainderOf(tx, write, others);
    if (remainder) await narrowWrite(tx, write, remainder.parts, { untouched: remainder.untouched });
  }
};

/** Takes out of review what these new writes replace. */
export const retireHeld = async (tx, newWrites) => {
  const kinds = newWrites.filter(editsKnownRecords).map((write) => write.kind);
  if (kinds.length > 0) await dropOvertaken(tx, await listWrites(tx, { state: 'held', kind: kinds }), newWrites);
};

/** Takes out of a write that has just been held what later writes, held before it, replace. */
export const yieldToHeld = async (tx, write) => {
  const later = await listWritesAfter(tx, write, { state: 'held', kind: write.kind });
  await dropOvertaken(tx, await listWrites(tx, { state: 'held', position: write.position }), later);
};
