import { readQuestions } from '../../../common/queries/questions.js';
import { ANSWERS_AS_STORED } from '../../../common/records/answers.js';
import { FIGURES } from '../../../common/rules/periodReport.js';
import { answerGroupsOf } from '../../../common/rules/questions.js';
import { everywhere } from '../../../common/scope/within.js';
import { FIGURE_RULES, firstOfEach } from './figures.js';

// Under another name, a viewer's handle lets the sensitive answers through. Only totals may come of them.
const ALL_ANSWERS = 'answers as allAnswers';

const readGroups = async (db) => (await readQuestions(db)).map(answerGroupsOf).filter((groups) => groups.length > 0);

/** The student columns that `countByAnswer` needs in its selection. */
export const columnsForAnswers = async (db) => ((await readGroups(db)).length > 0 ? [ALL_ANSWERS] : []);

/** By student, the latest answer to each question of their visits. */
const readVisitAnswers = async (db, until) => {
  const visits = everywhere(db)
    .selectFrom('followUps')
    .where('answers', 'is not', null)
    .where('visitDate', '<=', until);
  const latest = new Map();
  for (const { studentId, allAnswers } of await visits
    .select(['studentId', ALL_ANSWERS])
    .orderBy('visitDate')
    .orderBy('id')
    .execute())
    latest.set(studentId, { ...latest.get(studentId), ...ANSWERS_AS_STORED.read(allAnswers) });
  return latest;
};

/** For each question, its `groups` and `groupOf`: by each person's number, the index of theirs. */
const sortPeople = (facts, groupsByQuestion, visitAnswers) => {
  const people = new Set(facts.map(({ person }) => person).filter(({ id }) => id));
  const size = facts.reduce((most, { person }) => (person.number > most ? person.number : most), 0) + 1;
  const tables = groupsByQuestion.map((groups) => ({
    groups,
    id: groups[0].question.id,
    values: groups.map(({ value }) => value),
    groupOf: new Uint16Array(size),
    isAsked: false,
  }));
  for (const person of people) {
    const answers = Object.assign(ANSWERS_AS_STORED.read(person.row.allAnswers), visitAnswers.get(person.id));
    for (const table of tables) {
      const value = answers[table.id];
      table.groupOf[person.number] = table.values.indexOf(value);
      table.isAsked ||= value !== undefined;
    }
  }
  return tables.filter(({ isAsked }) => isAsked);
};

/**
 * Gives a function from a table of `sortPeople` to a figure's value in each of its groups. What each person adds is
 * worked out once, since counting every group of twenty questions as a selection would take seconds.
 */
const counterOf = (figure, selection, size) => {
  const { pick, counts, sums } = FIGURE_RULES[figure];
  const facts = pick(selection).filter(({ person }) => person.id);
  if (counts === 'course')
    return ({ groups, groupOf }) => {
      const courses = groups.map(() => new Set());
      for (const { person, course } of facts) courses[groupOf[person.number]].add(course);
      return courses.map((held) => held.size);
    };

  const shares = new Float64Array(size);
  for (const fact of sums ? facts : firstOfEach(facts, counts)) shares[fact.person.number] += sums ? fact[sums] : 1;
  return ({ groups, groupOf }) => {
    const totals = new Float64Array(groups.length);
    for (let number = 0; number < size; number++) totals[groupOf[number]] += shares[number];
    return totals;
  };
};

/** A row of figures for each group of each question that someone in the selection has answered. */
export const countByAnswer = async (db, selection) => {
  const groups = await readGroups(db);
  const tables = groups.length > 0 ? sortPeople(selection.facts, groups, await readVisitAnswers(db, selection.to)) : [];
  const rows = tables.map((table) => table.groups.map(({ key }) => ({ key })));
  for (const figure of tables.length > 0 ? FIGURES : []) {
    const count = counterOf(figure, selection, tables[0].groupOf.length);
    tables.forEach((table, nth) => count(table).forEach((value, index) => (rows[nth][index][figure] = value)));
  }
  return rows.flat();
};
