import { FOLDED_ROWS } from './FoldedRows';

/** The route and params that read as much of a roll as shows before it is unfolded. */
export const foldedRollOf = (id) => ['/courses/:id/enrollments', { id, pageSize: FOLDED_ROWS }];
