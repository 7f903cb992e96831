import { useMemo } from 'react';
import { useSync } from '../stores/syncStore';

const rowsOf = ({ input: { id, courseId, teacherId, sessionDate, studentIds = [], records = [] } }) => [
  ['record', id],
  ['record', courseId],
  ['session', courseId, sessionDate],
  ['evaluation', courseId, teacherId],
  ...studentIds.map((studentId) => ['enrollment', courseId, studentId]),
  ...records.map(({ studentId }) => ['mark', courseId, studentId, sessionDate]),
];

/** Tells which rows have a write that the server has not yet taken, as in `useUnsent().student(id)`. */
export const useUnsent = () => {
  const writes = useSync((state) => state.unsent);

  return useMemo(() => {
    const rows = new Set(writes.flatMap(rowsOf).map(String));
    const has = (...row) => rows.has(String(row));
    return {
      student: (id) => has('record', id),
      course: (id) => has('record', id),
      teacher: (id) => has('record', id),
      file: (id) => has('record', id),
      session: (courseId, sessionDate) => has('session', courseId, sessionDate),
      evaluation: (courseId, teacherId) => has('evaluation', courseId, teacherId),
      enrollment: (courseId, studentId) => has('enrollment', courseId, studentId),
      mark: (courseId, studentId, sessionDate) => has('mark', courseId, studentId, sessionDate),
    };
  }, [writes]);
};
