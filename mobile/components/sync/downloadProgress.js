/** How much of the first download is in, from 0 to 1. Rows written meanwhile can exceed the announced total. */
export const progressOf = ({ rowsDone, rowsTotal }) => Math.min(rowsDone / (rowsTotal || 1), 0.99);

export const percentOf = (copy) => Math.floor(progressOf(copy) * 100);
