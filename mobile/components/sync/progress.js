const MINUTE = 60_000;

/** How much of a download is in, from 0 to 1. Rows written meanwhile can exceed the announced total. */
export const progressOf = ({ rowsDone, rowsTotal }) => Math.min(rowsDone / (rowsTotal || 1), 0.99);

export const percentOf = (copy) => Math.floor(progressOf(copy) * 100);

export const describeTimeLeft = (t, msLeft) => {
  if (!msLeft) return null;
  if (msLeft < MINUTE) return t('sync.progress.underAMinute');
  return t('sync.progress.minutes', { count: Math.round(msLeft / MINUTE) });
};
