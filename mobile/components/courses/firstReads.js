import { queryClient } from '../../stores/queryClient';
import { FOLDED_ROWS } from './FoldedRows';

// What a course's screen is first drawn from.

/** The course as an up-to-date list has it, if one does. That lacks only the evaluations of its staff. */
export const listedCourse = (id) =>
  queryClient
    .getQueriesData({ queryKey: ['/courses'], stale: false })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((course) => course.id === id);

/** The route and params that read as much of a roll as shows before it is unfolded. */
export const foldedRollOf = (id) => ['/courses/:id/enrollments', { id, pageSize: FOLDED_ROWS }];
