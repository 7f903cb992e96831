import { MAX_PAGE_SIZE } from '../../../common/rules/filters.js';
import { FOLDED_ROWS } from '../courses/FoldedRows';

// What a record's screen reads besides the record, each as a route and its params.

/** As much of a course's roll as shows before it is unfolded. */
export const foldedRollOf = (id) => ['/courses/:id/enrollments', { id, pageSize: FOLDED_ROWS }];

export const storyOf = (id) => ({
  certificates: ['/students/:id/certificates', { id }],
  handovers: ['/handovers', { studentId: id, pageSize: MAX_PAGE_SIZE }],
  visits: ['/follow-ups', { studentId: id, pageSize: MAX_PAGE_SIZE }],
});
