import { findRow } from '../../../common/queries/rows.js';
import { getSettings, todayOf } from '../../../common/queries/settings.js';

/** What figures are counted under: today's date, the share that completes a course, and the ages of youth. */
export const readTerms = async (db, projectId, now) => {
  const { completionPercent, youthMinAge, youthMaxAge } = await getSettings(db);
  const project = projectId && (await findRow(db, 'projects', { id: projectId }));
  return {
    today: await todayOf(db, now),
    completionPercent,
    youthMinAge: project?.youthMinAge ?? youthMinAge,
    youthMaxAge: project?.youthMaxAge ?? youthMaxAge,
    ...(project && { yearStartMonth: project.yearStartMonth }),
  };
};

const UNATTENDED = 100_000_000;

/** By each person's number, the start of the first course that they attended, or else of their first. */
const firstStarts = (facts, peopleCount) => {
  const starts = new Int32Array(peopleCount).fill(2 * UNATTENDED);
  for (const { person, course, days } of facts) {
    const rank = course.startedOn + (days > 0 ? 0 : UNATTENDED);
    if (person.id && rank < starts[person.number]) starts[person.number] = rank;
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
  return { facts, from, terms, isYouth };
};
