import { FIGURES } from '../../../common/rules/periodReport.js';

const TRAINING_KINDS = ['training', 'rehabilitation'];
const COMPLETION = ['attendance', 'courses.plannedSessions', 'settings.completionPercent'];
const SCORES = ['enrollments.scoreBefore', 'enrollments.scoreAfter'];

/**
 * How each figure is counted. A report, its names, a progress table and a kept report's records all come from here.
 * - `pick(selection)` gives the facts that it takes in
 * - `counts` each `person`, `enrollment` or `course` among them once, unless it `sums` one of their values
 * - `restsOn` lists the tables and fields whose change can move it, which is how a difference is explained
 */
export const FIGURE_RULES = {
  people: { counts: 'person', restsOn: ['attendance'], pick: ({ facts }) => facts.filter(({ days }) => days > 0) },
  women: {
    counts: 'person',
    restsOn: ['attendance', 'students.gender'],
    pick: ({ facts }) => facts.filter(({ days, person }) => days > 0 && person.gender === 'female'),
  },
  youth: {
    counts: 'person',
    restsOn: ['attendance', 'students.birthDate', 'settings.youthMinAge', 'settings.youthMaxAge'],
    pick: ({ facts, isYouth }) => facts.filter(({ days, person }) => days > 0 && isYouth(person)),
  },
  firstTime: {
    counts: 'person',
    restsOn: ['attendance'],
    inAnyCourse: true,
    pick: ({ facts, from }) => facts.filter(({ days, person }) => days > 0 && person.row.firstPresentEver >= from),
  },
  participations: {
    counts: 'enrollment',
    restsOn: ['attendance'],
    pick: (selection) => FIGURE_RULES.people.pick(selection),
  },
  completions: {
    counts: 'enrollment',
    restsOn: COMPLETION,
    pick: ({ facts }) => facts.filter(({ completed }) => completed),
  },
  trained: {
    counts: 'person',
    restsOn: [...COMPLETION, 'courses.kind'],
    pick: ({ facts }) => facts.filter(({ completed, course }) => completed && TRAINING_KINDS.includes(course.kind)),
  },
  personDays: {
    counts: 'enrollment',
    sums: 'days',
    restsOn: ['attendance'],
    pick: (selection) => FIGURE_RULES.people.pick(selection),
  },
  coursesHeld: {
    counts: 'course',
    restsOn: ['attendance', 'courses.headCountFemale', 'courses.headCountMale'],
    pick: ({ facts }) => facts.filter(({ tookPart, crowd }) => tookPart || crowd > 0),
  },
  tested: { counts: 'enrollment', restsOn: SCORES, pick: ({ facts }) => facts.filter(({ gain }) => gain != null) },
  improved: { counts: 'enrollment', restsOn: SCORES, pick: ({ facts }) => facts.filter(({ gain }) => gain > 0) },
};

let passes = 0;

/** The first fact of each `person`, `enrollment` or `course`. */
export const firstOfEach = (facts, counted) => {
  // Marking what has been met is several times quicker than a Set.
  const pass = (passes = (passes % 2 ** 30) + 1);
  return facts.filter(({ [counted]: met }) => met.pass !== pass && (met.pass = pass));
};

/** A figure's value over facts that it has picked. */
export const countPicked = (figure, facts) => {
  const { counts, sums } = FIGURE_RULES[figure];
  return sums ? facts.reduce((total, fact) => total + fact[sums], 0) : firstOfEach(facts, counts).length;
};

export const figuresOf = (selection) =>
  Object.fromEntries(FIGURES.map((figure) => [figure, countPicked(figure, FIGURE_RULES[figure].pick(selection))]));
