import { studentsOf } from './writeKinds.js';

const BY_REASON_ALONE = ['not_in_backup', 'forbidden'];

/** The write is about someone whom the server doesn't have, and it cannot register them. */
export const lacksStudent = ({ kind, refusal }) =>
  ['missing_students', 'id_taken'].includes(refusal.code) || (refusal.code === 'not_found' && kind === 'updateStudent');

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

/** Gathers the held writes that one decision settles, as `{ id, cause, writes }`. The others wait on `cause`. */
export const casesOf = (held) => {
  const unregistered = held.filter((write) => write.kind === 'createStudent' || lacksStudent(write));
  const absentStudents = new Set(unregistered.flatMap(studentsOf));
  const groups = new Map();
  for (const write of held) {
    const key = keyOf(write, absentStudents);
    groups.set(key, [...(groups.get(key) ?? []), write]);
  }
  return [...groups.values()].map((writes) => {
    const cause = writes.find((write) => write.input.fullName) ?? writes[0];
    return { id: cause.id, cause, writes };
  });
};
