import { presentEnrollment } from '../queries/enrollments.js';
import { countRows, findRow, findRows } from '../queries/rows.js';
import { survivorsOf } from '../queries/students.js';
import { enrollmentSchema } from '../rules/courses.js';
import { validate } from '../rules/fields.js';
import { found, Refusal } from '../rules/refusal.js';
import { countScores } from '../rules/results.js';
import { everywhere } from '../scope/within.js';
import {
  requireExisting,
  requireNoOutcomes,
  requireNoValidCertificate,
  requireOpenCourse,
  requireRollCourse,
} from './checks.js';
import { countMarks, recountSessions, recountStudents } from './counters.js';
import { requireNoMore } from './edits.js';

const survivingIds = async (db, studentIds) => [...new Set(studentIds.map(await survivorsOf(db, studentIds)))];

export const enrollStudents = {
  method: 'post',
  path: '/courses/:courseId/enrollments',
  status: 201,
  access: 'edit',
  queued: {
    does: 'create',
    table: 'enrollments',
    doneCode: 'already_enrolled',
    // One write for each student, so that a full course holds back only those without a seat.
    clean: (_tx, { courseId, ...input }) =>
      validate(enrollmentSchema, input).studentIds.map((id) => ({ courseId, studentIds: [id] })),
    asRow: ({ courseId, studentIds }) => ({ courseId, studentId: studentIds[0] }),
  },
  schema: enrollmentSchema,

  async check({ db, lookedUp }, { courseId, ...input }) {
    const course = await requireRollCourse(db, courseId);
    const studentIds = await survivingIds(everywhere(db), validate(enrollmentSchema, input).studentIds);
    const fromElsewhere = (await lookedUp?.(studentIds)) ?? [];
    await requireExisting(everywhere(db), 'students', 'studentIds', [...new Set(fromElsewhere)]);
    await requireExisting(
      db,
      'students',
      'studentIds',
      studentIds.filter((id) => !fromElsewhere.includes(id)),
    );
    // Before the capacity: to a queue, finding its student enrolled in a full course is a success.
    if (await countRows(db, 'enrollments', { courseId, studentId: studentIds }))
      throw new Refusal(409, 'already_enrolled');
    if ((await countRows(db, 'enrollments', { courseId })) + studentIds.length > course.capacity)
      throw new Refusal(409, 'course_full');
    return { courseId, studentIds };
  },

  async apply(tx, { courseId, studentIds }) {
    if (!(await findRow(tx.db, 'courses', { id: courseId }))) return;
    const ids = await survivingIds(tx.db, studentIds);
    const enrolled = new Set(
      (await findRows(tx.db, 'enrollments', { courseId, studentId: ids })).map((row) => row.studentId),
    );
    const newcomers = (await findRows(tx.db, 'students', { id: ids })).filter((student) => !enrolled.has(student.id));
    await tx.insert(
      'enrollments',
      newcomers.map((student) => ({ courseId, studentId: student.id, id: tx.newId(), enrolledAt: tx.now })),
    );
  },

  answer: async ({ db }, { courseId, studentIds }) => ({
    items: (await findRows(db, 'enrollments', { courseId, studentId: studentIds })).map(presentEnrollment),
  }),
};

/** For a queued write whose student has left the roll. */
export const ENROLL_AGAIN = {
  not_enrolled: ({ courseId, studentId }) => ['enrollStudents', { courseId, studentIds: [studentId] }],
};

/** Takes students off a course, with their marks. */
export const removeEnrollments = async (tx, courseId, studentIds) => {
  const marks = await tx.remove('attendance', { courseId, studentId: studentIds });
  await tx.remove('enrollments', { courseId, studentId: studentIds });
  await recountStudents(tx, studentIds);
  // A device finds none in a dormant course, whose sessions it could not count again.
  if (marks.length > 0) await recountSessions(tx, [courseId]);
};

const attachedTo = (enrollment) => ({ attendance: countMarks(enrollment), scores: countScores([enrollment]) });

export const unenrollStudent = {
  method: 'delete',
  path: '/courses/:courseId/enrollments/:studentId',
  status: 204,
  access: 'edit',
  queued: {
    does: 'delete',
    table: 'enrollments',
    doneCode: 'not_found',
    undoneBy: 'enrollStudents',
    clean: (_tx, { seen }) => ({ courseId: seen.courseId, studentId: seen.studentId, attached: attachedTo(seen) }),
  },

  async check({ db }, { courseId, studentId, attached }) {
    await requireOpenCourse(db, courseId);
    const enrolled = { courseId, studentId: attached ? await survivingIds(db, [studentId]) : studentId };
    const current = presentEnrollment(found(await findRow(db, 'enrollments', enrolled)));
    // The user may have meant to remove only the duplicate that has since been merged.
    if (current.studentId !== studentId) throw new Refusal(409, 'updated_elsewhere', { current });
    await requireNoValidCertificate(db, { courseId, studentId });
    await requireNoOutcomes(db, { courseId, studentId });
    requireNoMore(current, attachedTo(current), attached);
    return { courseId, studentId };
  },

  async apply(tx, { courseId, studentId }) {
    if (await findRow(tx.db, 'courses', { id: courseId, archivedAt: null }))
      await removeEnrollments(tx, courseId, [studentId]);
  },
};
