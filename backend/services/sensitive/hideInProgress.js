import { readQuestions } from '../../../common/queries/questions.js';
import { SPANS, SUBGROUPS, TARGETS } from '../../../common/rules/projects.js';
import { answerGroupsOf, answerKeysIn, questionIdIn } from '../../../common/rules/questions.js';
import { readHiddenIds } from '../../../common/scope/sensitive.js';
import { groupOf } from '../figures/breakdowns.js';
import { countPicked } from '../figures/figures.js';
import { readLines } from '../figures/lines.js';
import { groupsToHide, isWholePeriod } from './smallGroups.js';

/** The indicator as it would be for each group of its question, with the `wider` filters that a viewer can also ask. */
const groupsAround = (key, question, filters, projectId) =>
  answerGroupsOf(question).map(({ key: answer, value }) => ({
    isOwn: answer === key,
    isAnswer: value !== undefined,
    filters: { ...filters, projectId, answer: filters.answer.replace(key, answer) },
    wider: [{ answer }, { projectId, answer }],
  }));

/** Whether a `value` of an indicator may be told. It is judged on today's records, so a kept one must still hold. */
const isSafe = (value, { groups, figure, from, laterStarts, subgroup }, pickedBy) => {
  const factsOf = (filters, changes) => {
    const { part, ...line } = { figure, filters, from, part: subgroup, ...changes };
    return (part ? groupOf(pickedBy(line), SUBGROUPS[part]) : pickedBy(line)).facts;
  };
  const peopleIn = (...asked) => countPicked('people', factsOf(...asked));
  const sized = groups.map(({ filters, wider, ...group }) => ({
    ...group,
    size: peopleIn(filters),
    people: peopleIn(filters, { figure: 'people', part: null }),
    others: [
      peopleIn(filters, { part: null }),
      ...wider.map((fewer) => peopleIn(fewer)),
      ...laterStarts.map((later) => peopleIn(filters, { from: later })),
    ],
  }));
  const own = groups.findIndex(({ isOwn }) => isOwn);
  return value === countPicked(figure, factsOf(groups[own].filters)) && !groupsToHide(sized).includes(sized[own]);
};

const keepingOnly = (item, isShown) => {
  const bySpan = (values, subgroup) =>
    values &&
    Object.fromEntries(SPANS.map((span) => [span, isShown(values[span], span, subgroup) ? values[span] : null]));
  const told = { ...item, ...bySpan(item), sensitive: true };
  for (const subgroup in SUBGROUPS) told[subgroup] = bySpan(item[subgroup], subgroup);
  for (const [span, { percent }] of Object.entries(TARGETS)) if (told[span] === null) told[percent] = null;
  return told;
};

/**
 * A progress table as this reader may have it. For a viewer, an indicator that counts by a sensitive answer is marked
 * `sensitive`, and null stands for each of its figures that is hidden. With no `context` to count in, all of them are.
 */
export const hideInProgress = async (db, progress, context) => {
  const hiddenIds = await readHiddenIds(db);
  const questions = hiddenIds.length > 0 ? await readQuestions(db) : [];
  const groupsOf = new Map();
  for (const item of progress.items) {
    const keys = answerKeysIn(item.filters.answer, hiddenIds);
    if (keys.length === 0) continue;
    const question = questions.find(({ id }) => id === questionIdIn(keys[0]));
    const groups = groupsAround(keys[0], question, item.filters, progress.project.id);
    const mayShow = context && keys.length === 1 && isWholePeriod(progress) && groups.some(({ isOwn }) => isOwn);
    groupsOf.set(item, mayShow ? groups : []);
  }
  if (groupsOf.size === 0) return progress;

  const { spans, to, terms } = progress;
  const starts = SPANS.map((span) => spans[span].from);
  const allFilters = [...groupsOf.values()].flat().flatMap(({ filters, wider }) => [filters, ...wider]);
  const lines = allFilters.flatMap((filters) => starts.map((from) => ({ filters, from })));
  const { pickedBy } = lines.length > 0 ? await readLines(db, lines, { to, terms }, context) : {};
  const hideIn = (item, groups) =>
    keepingOnly(item, (value, span, subgroup) => {
      const { from } = spans[span];
      const laterStarts = starts.filter((start) => start > from);
      return groups.length > 0 && isSafe(value, { groups, figure: item.figure, from, laterStarts, subgroup }, pickedBy);
    });
  return {
    ...progress,
    items: progress.items.map((item) => (groupsOf.has(item) ? hideIn(item, groupsOf.get(item)) : item)),
  };
};
