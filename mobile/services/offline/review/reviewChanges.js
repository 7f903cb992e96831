import { mapParts } from '../queue/writeKinds.js';

// The changes that `replaceHeld` can be given.

/** The same write, made on the server's copy that the user was shown. Fields that it left alone keep the server's values. */
export const overServers = ({ kind, input, untouched, refusal: { current } }) => {
  const theirs = current && untouched && Object.fromEntries(untouched.map((field) => [field, current[field]]));
  return {
    kind,
    input: mapParts({ input }, (part) => ({ ...part, ...theirs, updatedAt: current?.updatedAt ?? null })),
  };
};

export const onDate = (sessionDate) => (write) => ({
  kind: write.kind,
  input: { ...mapParts(write, (row) => ({ ...row, updatedAt: null })), sessionDate },
});

export const withFields = (fields) => (write) => {
  const { kind, input } = write.refusal.current ? overServers(write) : write;
  return { kind, input: { ...input, ...fields, id: input.id, updatedAt: input.updatedAt } };
};

/** A deleted student's id cannot come back, so they are registered under `id`, and enrolled wherever they were marked. */
export const asNewStudent = (id, fields, writes) => (write) => {
  const { courseId, records } = write.input;
  const isFirstOfCourse = courseId && writes.find(({ input }) => input.courseId === courseId).id === write.id;
  return [
    write.id === writes[0].id && { kind: 'createStudent', input: { ...fields, id } },
    isFirstOfCourse && { kind: 'enrollStudents', input: { courseId, studentIds: [id] } },
    records && { kind: write.kind, input: mapParts(write, (row) => ({ ...row, studentId: id, updatedAt: null })) },
  ].filter(Boolean);
};
