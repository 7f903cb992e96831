import { useCan } from '../../hooks/useCan';

/** Whether the user may change a course or anything in it. Nobody may once it is archived. */
export const useMayChange = (course) => useCan('edit') && !course.archivedAt;
