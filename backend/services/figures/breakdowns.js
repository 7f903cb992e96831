import { dayNumber } from '../../../common/rules/dates.js';
import { subjectGroups } from './outcomeFigures.js';

export const monthOf = (date) => date.slice(0, 7);

/** The key of the group that a fact of a selection falls in. With none, it is in no group. */
const GROUP_KEYS = {
  byMonth: ({ on }) => monthOf(on),
  byGender: ({ person }) => person.gender,
  byAge: ({ person }, { isYouth }) => person.id !== null && (isYouth(person) ? 'youth' : 'other'),
  byPlace: ({ person, course }, { placeBy, placeColumn }) => (placeBy === 'home' ? person.row : course)[placeColumn],
  bySpecialty: ({ course }) => course.specialtyId,
  byKind: ({ course }) => course.kind,
  byProject: ({ course }) => course.projectId,
  byItem: ({ itemId }) => itemId,
};

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (key) groups.get(key)?.push(item) ?? groups.set(key, [item]);
  }
  return groups;
};

// A month is a period of its own: someone is a first-timer only in the month of their first presence.
const asGroup = (selection, breakdown, key, facts) => {
  const isLaterMonth = breakdown === 'byMonth' && key > monthOf(selection.from);
  const from = isLaterMonth ? `${key}-01` : selection.from;
  return { ...selection, facts, from, firstDay: dayNumber(from) };
};

/** Gives the test of whether a fact of the selection is in one group of a breakdown. */
export const isInGroup = (selection, { breakdown, key }) => {
  const keyOf = GROUP_KEYS[breakdown];
  return (fact) => keyOf(fact, selection) === key;
};

/** One group of a breakdown, as a selection. */
export const groupOf = (selection, { breakdown, key }) => {
  if (breakdown === 'bySubject') return subjectGroups(selection).get(key) ?? { ...selection, facts: [] };
  const facts = selection.facts.filter(isInGroup(selection, { breakdown, key }));
  return asGroup(selection, breakdown, key, facts);
};

/** Every group of a breakdown, as selections by key. */
export const groupsOf = (selection, breakdown) => {
  if (breakdown === 'bySubject') return subjectGroups(selection);
  const groups = groupBy(selection.facts, (fact) => GROUP_KEYS[breakdown](fact, selection));
  return new Map([...groups].map(([key, facts]) => [key, asGroup(selection, breakdown, key, facts)]));
};
