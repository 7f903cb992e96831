import { useQuery } from '@tanstack/react-query';
import { lacksStudent } from '../../services/offline/reviewCases.js';
import { studentsOf } from '../../services/offline/writeKinds.js';
import { read } from '../../stores/register';

const STUDENT = '/students/:id';

const isDeleted = (id) =>
  read(STUDENT, { id }).then(
    () => false,
    ({ code }) => code === 'not_found',
  );

/**
 * Names what a held write ran into, as a key under `review.why`, or gives null while that is being found out.
 * It is the refusal's code unless that is ambiguous.
 */
export const useSituation = (cause) => {
  const { code } = cause.refusal;
  const [id] = studentsOf(cause);
  const isOffRoll = code === 'not_enrolled';
  const deleted = useQuery({ queryKey: [STUDENT, id, 'isDeleted'], queryFn: () => isDeleted(id), enabled: isOffRoll });

  if (isOffRoll && deleted.isPending) return null;
  if (lacksStudent(cause) && cause.input.fullName) return 'edited_after_deletion';
  if (lacksStudent(cause) || (isOffRoll && deleted.data)) return 'student_deleted';
  if (code === 'not_found') return 'course_deleted';
  return code === 'updated_elsewhere' && cause.kind === 'deleteStudent' ? 'edited_before_deletion' : code;
};
