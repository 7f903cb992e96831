import { read } from '../../stores/register';
import { describeImpact } from '../records/describeImpact';

/** What goes with a student, a line for each kind of record, after any figures that it would alter. */
export const describeDeletion = async (t, student) => {
  const counts = {
    enrollments: student.enrollments.length,
    attendance: student.presentCount + student.absentCount + student.excusedCount,
    documents: student.documents.length,
    certificates: (await read('/students/:id/certificates', { id: student.id })).total,
    handovers: (await read('/handovers', { studentId: student.id })).total,
    followUps: (await read('/follow-ups', { studentId: student.id })).total,
  };
  const lines = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `• ${t(`students.remove.${kind}`, { count })}`);
  const archived = student.enrollments.filter(({ archivedAt }) => archivedAt).length;
  const warnings = [
    counts.enrollments > 0 && (await describeImpact(t, { studentId: student.id })),
    archived > 0 && t('proof.impact.archivedCourses', { count: archived }),
  ].map((warning) => warning && `${warning}\n`);
  return [...warnings, lines.length > 0 && t('students.remove.along'), ...lines, t('students.remove.final')]
    .filter(Boolean)
    .join('\n');
};
