import { CONFLICT } from './holding.js';
import { studentsOf } from '../queue/writeKinds.js';

const BY_REASON_ALONE = ['not_in_backup', 'forbidden'];

/** The write is about someone whom the server doesn't have, and it cannot register them. */
export const lacksStudent = ({ kind, refusal: { code }, isStudentMissing }) =>
  isStudentMissing ||
  ['missing_students', 'id_taken'].includes(code) ||
  (code === 'not_found' && kind === 'updateStudent');

/** A key under `review.why`. It is the refusal's code unless that is ambiguous. */
const situationOf = (cause) => {
  const { code } = cause.refusal;
  if (lacksStudent(cause)) return cause.input.fullName ? 'edited_after_deletion' : 'student_deleted';
  if (code === 'not_found') return 'course_deleted';
  return code === CONFLICT && cause.kind === 'deleteStudent' ? 'edited_before_deletion' : code;
};

const keyOf = (write, absentStudents) => {
  const { code } = write.refusal;
  const { courseId, sessionDate } = write.input;
  const [studentId] = studentsOf(write);
  if (BY_REASON_ALONE.includes(code)) return code;
  if (write.kind === 'createStudent' || lacksStudent(write)) return studentId;
  if (['course_archived', 'not_found'].includes(code)) return `${code} ${courseId}`;
  if (write.kind === 'enrollStudents' || code === 'not_enrolled') {
    return absentStudents.has(studentId) ? studentId : `${courseId} ${studentId}`;
  }
  return sessionDate ? `${code} ${courseId} ${sessionDate}` : write.id;
};

/** Gathers the held writes that one decision settles, as `{ id, situation, cause, writes }`. The others wait on `cause`. */
export const casesOf = (held) => {
  const registrations = held.filter((write) => write.kind === 'createStudent');
  const absentStudents = new Set([...registrations, ...held.filter(lacksStudent)].flatMap(studentsOf));
  // What waits for a student joins the case of their registration, whatever holds that.
  const registrationKeys = new Map(registrations.map((write) => [write.input.id, keyOf(write, absentStudents)]));
  const groups = new Map();
  for (const write of held) {
    const ownKey = keyOf(write, absentStudents);
    const key = registrationKeys.get(ownKey) ?? ownKey;
    groups.set(key, [...(groups.get(key) ?? []), write]);
  }
  return [...groups.values()].map((writes) => {
    const cause = writes.find((write) => write.input.fullName) ?? writes[0];
    return { id: cause.id, situation: situationOf(cause), cause, writes };
  });
};
