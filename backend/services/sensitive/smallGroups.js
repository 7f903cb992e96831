import { periodAround } from '../../../common/rules/periodReport.js';

const SMALLEST_SHOWN = 5;

const isSmall = (count) => count !== 0 && Math.abs(count) < SMALLEST_SHOWN;

const sum = (groups, name) => groups.reduce((total, group) => total + group[name], 0);

/**
 * Which of one question's `groups` a viewer may not be told a figure of. A group has:
 * - `isAnswer`, unless it is those who were not asked
 * - `size`: how many of its people the figure takes in, and `people`: how many were reached
 * - `others`: more counts of the group that a viewer can get, whose difference from this one is a group too
 */
export const groupsToHide = (groups) => {
  // The few whom a figure leaves out can be told by its list of names.
  if (isSmall(sum(groups, 'people') - sum(groups, 'size'))) return groups;
  const isTelling = ({ size, others }) => isSmall(size) || others.some((other) => isSmall(other - size));
  const isUnanimous = groups.filter(({ isAnswer, size }) => isAnswer && size > 0).length === 1;
  if (!isUnanimous && !groups.some(isTelling)) return [];
  // One more, or the total would give the rest away. Not those who were not asked: open questions show who they are.
  const [largest] = groups
    .filter((group) => group.size > 0 && !isTelling(group))
    .sort((first, second) => second.isAnswer - first.isAnswer || second.size - first.size);
  return groups.filter((group) => group === largest || group.size === 0 || isTelling(group));
};

/** Whether a period is a quarter or a year, as far as it has run. Two that differ by a day could single someone out. */
export const isWholePeriod = ({ from, to, terms: { today, yearStartMonth } }) =>
  ['quarter', 'year'].some((span) => {
    const whole = periodAround(span, from, 0, yearStartMonth);
    return whole.from === from && (whole.to === to || (whole.to >= today && to >= today));
  });
