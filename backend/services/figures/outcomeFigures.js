import { when } from './selection.js';

// The rules of figures.js for what follows a course. In a group of `bySubject`, the selection has a `subjectId`.

// A yes with no subject ticked says nothing of any one subject, and must not read as a no.
const interviewsIn = ({ facts, subjectId }) =>
  facts.filter(({ interview }) => interview && !(subjectId && interview.applying && interview.subjectIds === '[]'));

const applyingIn = (selection) => {
  const [interviews, latest] = [interviewsIn(selection), new Map()];
  for (const { person, on } of interviews) if (!(latest.get(person) > on)) latest.set(person, on);
  return interviews.filter(
    ({ person, on, interview: { applying, subjectIds } }) =>
      applying && on === latest.get(person) && subjectIds.includes(selection.subjectId ?? ''),
  );
};

const HANDOVERS = when(({ itemId }) => itemId);

export const OUTCOME_RULES = {
  due: {
    counts: 'person',
    inAnyCourse: true,
    restsOn: [
      ...['followUps', 'attendance', 'courses.plannedSessions', 'courses.kind'],
      ...['settings.completionPercent', 'settings.followUpDays'],
    ],
    ...when(({ dueUntil }) => dueUntil),
  },
  followedUp: { counts: 'person', restsOn: ['followUps'], pick: interviewsIn },
  applying: { counts: 'person', inAnyCourse: true, restsOn: ['followUps'], pick: applyingIn },
  equipped: { counts: 'person', restsOn: ['handovers'], ...HANDOVERS },
  quantity: { counts: 'person', sums: 'quantity', restsOn: ['handovers'], ...HANDOVERS },
};

/** The selection's visits and those due, in a group for each subject of their course. */
export const subjectGroups = (selection) => {
  const [groups, lists] = [new Map(), new Map()];
  const idsIn = (stored) => lists.get(stored) ?? lists.set(stored, JSON.parse(stored)).get(stored);
  for (const fact of OUTCOME_RULES.due.pick(selection)) {
    for (const subjectId of idsIn(fact.course.subjectIds)) {
      if (!groups.has(subjectId)) groups.set(subjectId, { ...selection, subjectId, facts: [] });
      groups.get(subjectId).facts.push(fact);
    }
  }
  return groups;
};
