import { useRead } from '../../hooks/useRead';
import { lacksStudent } from '../../services/offline/reviewCases.js';
import { studentsOf } from '../../services/offline/writeKinds.js';

/** Names what a held write ran into, as a key under `review.why`. It is the refusal's code unless that is ambiguous. */
export const useSituation = (cause) => {
  const { code } = cause.refusal;
  const isOffRoll = code === 'not_enrolled';
  const student = useRead('/students/:id', { id: studentsOf(cause)[0] }, { enabled: isOffRoll });

  if (lacksStudent(cause) || (isOffRoll && student.error?.code === 'not_found')) return 'student_deleted';
  if (code === 'not_found') return 'course_deleted';
  return code === 'updated_elsewhere' && cause.kind === 'deleteStudent' ? 'edited_before_deletion' : code;
};
