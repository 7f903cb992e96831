import { describeError } from '../ui';
import { fixFormOf } from './fixForms';

// The questions that come before a deletion already have words for most of what would go with it.
const COUNT_WORDS = ['review.attached', 'students.remove', 'courses.remove'];

/** A refusal in words. Its first field at fault says more than "some fields need correcting". */
export const describeObjection = (refusal) =>
  describeError({ ...refusal, code: Object.values(refusal.fieldCodes ?? {})[0] ?? refusal.code });

const usualAdvice = (reviewCase) => {
  const { decisions, situation } = reviewCase;
  if (decisions.length === 1) return 'review.lacksRecord';
  if (decisions.includes('sameRecord')) return `review.why.${situation}.ifTwin`;
  if (decisions.includes('changeDate')) return 'review.whichDay';
  return decisions.includes('edit') && fixFormOf(reviewCase) ? 'review.correctIt' : 'review.goesByItself';
};

/** Why a case waits, and what to do about it, as the `title` and `message` of a notice. */
export const explainCase = (reviewCase, { t, format }) => {
  const { situation, cause, date } = reviewCase;
  const advice = t(usualAdvice(reviewCase), { date: date && format.date(date.saved) });
  const attached = Object.entries(cause.refusal.attached ?? {}).flatMap(
    ([name, count]) =>
      COUNT_WORDS.map((group) => t(`${group}.${name}`, { count, defaultValue: '' })).find(Boolean) ?? [],
  );
  return {
    title: t(`review.why.${situation}.title`, { defaultValue: describeObjection(cause.refusal) }),
    message: [t(`review.why.${situation}.message`, { defaultValue: advice }), ...attached].join('\n• '),
  };
};
