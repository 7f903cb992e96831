import { presentEnrollment } from '../../common/queries/enrollments.js';
import { countRows, findRow, findRows } from '../../common/queries/rows.js';
import { found, Refusal } from '../../common/rules/refusal.js';
import { requireOpenCourse } from '../../common/writes/checks.js';
import { recountMarks } from '../../common/writes/counters.js';
import { enrollStudents } from '../../common/writes/enrollments.js';
import { checkAndApply } from '../../common/writes/index.js';

export const enroll = async (tx, courseId, input) => {
  const { studentIds } = await checkAndApply(tx, enrollStudents, { ...input, courseId });
  return { items: (await findRows(tx.db, 'enrollments', { courseId, studentId: studentIds })).map(presentEnrollment) };
};

/** Removes a course's enrollments, or one student's, with their marks. */
export const removeEnrollments = async (tx, match) => {
  if (await countRows(tx.db, 'certificates', { ...match, revokedAt: null }))
    throw new Refusal(409, 'certificate_not_revoked');
  await tx.remove('attendance', match);
  const removed = await tx.remove('enrollments', match);
  await recountMarks(
    tx,
    match.courseId,
    removed.map((enrollment) => enrollment.studentId),
  );
};

export const unenroll = async (tx, courseId, studentId) => {
  await requireOpenCourse(tx.db, courseId);
  found(await findRow(tx.db, 'enrollments', { courseId, studentId }));
  await removeEnrollments(tx, { courseId, studentId });
};
