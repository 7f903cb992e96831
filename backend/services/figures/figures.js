import { OUTCOME_RULES } from './outcomeFigures.js';
import { when } from './selection.js';

export const TRAINING_KINDS = ['training', 'rehabilitation'];
const COMPLETION = ['attendance', 'courses.plannedSessions', 'settings.completionPercent'];
const SCORES = ['enrollments.scoreBefore', 'enrollments.scoreAfter'];

const PRESENCES = when(({ days }) => days > 0);

/**
 * How each figure is counted. A report, its names, a progress table and a kept report's records all come from here.
 * - `pick(selection)` gives the facts that it takes in. Use `when` if each fact settles that alone, which is quicker.
 * - `movesWithStart`: a fact's part in it is settled anew in a group that starts later, such as a month
 * - `counts` each `person`, `enrollment` or `course` among them once, unless it `sums` one of their values
 * - `restsOn` lists the tables and fields whose change can move it, which is how a difference is explained
 */
export const FIGURE_RULES = {
  people: { counts: 'person', restsOn: ['attendance'], ...PRESENCES },
  women: {
    counts: 'person',
    restsOn: ['attendance', 'students.gender'],
    ...when(({ days, person }) => days > 0 && person.gender === 'female'),
  },
  youth: {
    counts: 'person',
    restsOn: ['attendance', 'students.birthDate', 'settings.youthMinAge', 'settings.youthMaxAge'],
    ...when(({ days, person }, { isYouth }) => days > 0 && isYouth(person)),
  },
  firstTime: {
    counts: 'person',
    restsOn: ['attendance'],
    inAnyCourse: true,
    movesWithStart: true,
    ...when(({ days, person }, { firstDay }) => days > 0 && person.firstCameOn >= firstDay),
  },
  participations: {
    counts: 'enrollment',
    restsOn: ['attendance'],
    ...PRESENCES,
  },
  completions: {
    counts: 'enrollment',
    restsOn: COMPLETION,
    ...when(({ completed }) => completed),
  },
  trained: {
    counts: 'person',
    restsOn: [...COMPLETION, 'courses.kind'],
    ...when(({ completed, course }) => completed && TRAINING_KINDS.includes(course.kind)),
  },
  personDays: {
    counts: 'enrollment',
    sums: 'days',
    restsOn: ['attendance'],
    ...PRESENCES,
  },
  coursesHeld: {
    counts: 'course',
    restsOn: ['attendance', 'courses.headCountFemale', 'courses.headCountMale'],
    ...when(({ tookPart, crowd }) => tookPart || crowd > 0),
  },
  tested: { counts: 'enrollment', restsOn: SCORES, ...when(({ gain }) => gain != null) },
  improved: { counts: 'enrollment', restsOn: SCORES, ...when(({ gain }) => gain > 0) },
  ...OUTCOME_RULES,
};

let passes = 0;

/** A number to mark what one count has met, which is several times quicker than a Set. */
export const nextPass = () => (passes = (passes % 2 ** 30) + 1);

const isFirstMet = (counted, pass) => counted.pass !== pass && (counted.pass = pass);

/** The first fact of each person, enrollment or course, as `counts` says. */
export const firstOfEach = (facts, counts) => {
  const pass = nextPass();
  return facts.filter((fact) => isFirstMet(fact[counts], pass));
};

/** A figure's value over facts that it has picked. */
export const countPicked = (figure, facts) => {
  const { counts, sums } = FIGURE_RULES[figure];
  return sums ? facts.reduce((total, fact) => total + fact[sums], 0) : firstOfEach(facts, counts).length;
};
