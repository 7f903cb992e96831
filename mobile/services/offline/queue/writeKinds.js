import { sheetSchema } from '../../../../common/rules/attendance.js';
import { enrollmentSchema } from '../../../../common/rules/courses.js';
import { validate } from '../../../../common/rules/fields.js';
import { studentSchema } from '../../../../common/rules/students.js';
import { evaluationSchema } from '../../../../common/rules/teachers.js';

const STUDENT = { table: 'students', scope: ['id'], subject: 'id' };

const ofCourse = (schema) => (input) => ({ ...validate(schema, input), courseId: input.courseId });

/**
 * What the queue must know of each write of common/writes.
 * - `record`: the `table` whose `updatedAt` it moves, the key columns that all its parts share, and the one that differs.
 * - `clean`: its values, when the copy cannot vouch for them.
 * - `doneCode`: the refusal which means that the server already is as the write would leave it.
 */
export const WRITE_KINDS = {
  createStudent: {
    record: STUDENT,
    clean: (input, today) => ({ ...validate(studentSchema, input, { today }), id: input.id }),
  },
  updateStudent: {
    record: STUDENT,
    clean: ({ id, updatedAt, ...fields }, today) => ({
      ...validate(studentSchema, fields, { today, storedBirthDate: fields.birthDate }),
      id,
      updatedAt,
    }),
  },
  deleteStudent: { record: STUDENT, clean: ({ id, updatedAt }) => ({ id, updatedAt }), doneCode: 'not_found' },
  enrollStudents: { clean: ofCourse(enrollmentSchema), doneCode: 'already_enrolled' },
  saveAttendance: {
    record: { table: 'attendance', scope: ['courseId', 'sessionDate'], subject: 'studentId' },
    clean: ofCourse(sheetSchema),
  },
  saveEvaluation: {
    record: { table: 'evaluations', scope: ['courseId'], subject: 'teacherId' },
    clean(input) {
      const values = ofCourse(evaluationSchema)(input);
      return { ...values, comment: values.comment ?? '', teacherId: input.teacherId };
    },
  },
};

/** A sheet has a part for each row. Any other write is its own only part. */
export const partsOf = ({ input }) => input.records ?? [input];

/** The write's input, with each part changed. */
export const mapParts = ({ input }, change) =>
  input.records ? { ...input, records: input.records.map(change) } : change(input);

/** The student that a part is about, if any. */
export const studentOf = (part) => part.studentId ?? part.studentIds?.[0] ?? part.id;

export const studentsOf = (write) => partsOf(write).map(studentOf).filter(Boolean);

export const withNewIds = (writes, newId) =>
  writes.map(([kind, input]) => ({
    kind,
    input: kind === 'createStudent' ? { ...input, id: input.id ?? newId() } : input,
  }));
