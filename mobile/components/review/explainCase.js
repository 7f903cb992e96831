import { describeError } from '../ui';

/** A refusal in words. Its first field at fault says more than "some fields need correcting". */
export const describeObjection = (refusal) =>
  describeError({ ...refusal, code: Object.values(refusal.fieldCodes ?? {})[0] ?? refusal.code });

const usualAdvice = ({ decisions }) => {
  if (decisions.includes('changeDate')) return 'review.whichDay';
  return decisions.includes('edit') ? 'review.correctIt' : 'review.goesByItself';
};

/** Why a case waits, and what to do about it, as the `title` and `message` of a notice. */
export const explainCase = (reviewCase, { t, format }) => {
  const { situation, table, cause, date } = reviewCase;
  const advice = t(usualAdvice(reviewCase), { date: date && format.date(date.saved) });
  const attached = Object.entries(cause.refusal.attached ?? {})
    .map(([attachedTable, count]) => t(`${table}.remove.${attachedTable}`, { count, defaultValue: '' }))
    .filter(Boolean);
  return {
    title: t(`review.why.${situation}.title`, { defaultValue: describeObjection(cause.refusal) }),
    message: [t(`review.why.${situation}.message`, { defaultValue: advice }), ...attached].join('\n• '),
  };
};
