import { findRow } from '../../../common/queries/rows.js';
import { getSettings, todayOf } from '../../../common/queries/settings.js';
import { dayNumber } from '../../../common/rules/dates.js';
import { termsOf } from '../../../common/rules/projects.js';

/** What figures are counted under: today's date, the share that completes a course, youth's ages, and a visit's delay. */
export const readTerms = async (db, projectId, now) => {
  const settings = await getSettings(db);
  return {
    today: await todayOf(db, now),
    ...termsOf(settings, projectId && (await findRow(db, 'projects', { id: projectId }))),
    ...(settings.followUpEnabled && { followUpDays: settings.followUpDays }),
  };
};

const UNATTENDED = 100_000_000;

/**
 * By each person's number, the start of the first course that they attended, or else of their first.
 * The course behind a visit or a handover may be years older, so it counts only for someone with no other.
 */
const firstStarts = (facts, peopleCount) => {
  const starts = new Int32Array(peopleCount).fill(3 * UNATTENDED);
  for (const { person, course, enrollment, days } of facts) {
    const rank = course.startedOn + (days > 0 ? 0 : UNATTENDED) + (enrollment ? 0 : UNATTENDED);
    if (person.id !== null && rank < starts[person.number]) starts[person.number] = rank;
  }
  return starts;
};

/**
 * What figures are counted over: `facts` that start at `from` and have passed the filters, with who among them `isYouth`.
 * The first argument is what `readFacts` gave.
 */
export const select = ({ peopleCount, terms }, facts, from) => {
  let starts;
  const isYouth = ({ number, bornOn }) => {
    starts ??= firstStarts(facts, peopleCount);
    const age = Math.floor(((starts[number] % UNATTENDED) - bornOn) / 10_000);
    return age >= terms.youthMinAge && age <= terms.youthMaxAge;
  };
  return { facts, from, firstDay: dayNumber(from), terms, isYouth };
};

/** For a figure that each fact enters or not by itself. */
export const when = (takes) => ({
  takes,
  pick: (selection) => selection.facts.filter((fact) => takes(fact, selection)),
});
