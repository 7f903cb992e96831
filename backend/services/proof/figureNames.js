import { pageOfList } from '../../../common/queries/rows.js';
import { sessionsCounted } from '../../../common/rules/completion.js';
import { validate } from '../../../common/rules/fields.js';
import { figureSchema } from '../../../common/rules/periodReport.js';
import { holdsWords, searchWords } from '../../../common/rules/text.js';
import { perStatement } from '../../../common/writes/writer.js';
import { groupBy, groupOf } from '../figures/breakdowns.js';
import { countPicked, FIGURE_RULES } from '../figures/figures.js';
import { noteSources, selectPeriod } from '../periodReport/periodReport.js';
import { readPapers } from './papers.js';

const NAME_COLUMNS = ['fullName', 'nameKey', 'villageId'];

const byOrder = (first, second) => (first.order < second.order ? -1 : 1);

/**
 * What stands behind a figure: its `value`, and an entry for each person, enrollment or course that it counts, with
 * that one's `facts`. People come by name, and courses by date.
 */
const readEntries = async (db, query, context) => {
  const params = validate(figureSchema, query);
  const { counts, pick } = FIGURE_RULES[params.figure];
  const selection = await selectPeriod(db, params, context, counts === 'course' ? [] : NAME_COLUMNS);
  const picked = pick(params.breakdown ? groupOf(selection, params) : selection);
  const entries = [...groupBy(picked, (fact) => fact[counts]).values()].map((facts) => {
    const [{ course, person }] = facts;
    const student = counts === 'course' ? null : person.row;
    return {
      student,
      youth: selection.isYouth(person),
      facts,
      order: `${student?.nameKey}\t${student?.id}${course.startDate}${course.id}`,
    };
  });
  return { params, selection, picked, value: countPicked(params.figure, picked), entries: entries.sort(byOrder) };
};

const coursesOf = ({ student, facts }, papers) =>
  [...groupBy(facts, ({ course }) => course).keys()]
    .sort((first, second) => first.startedOn - second.startedOn)
    .map((course) => ({
      courseId: course.id,
      courseTitle: course.title,
      startDate: course.startDate,
      endDate: course.endDate,
      sessions: sessionsCounted(course),
      imported: Boolean(course.importedSessions),
      ...papers.ofCourse(course.id),
      ...(student && papers.ofEnrollment({ courseId: course.id, studentId: student.id })),
    }));

/** Entries as the API gives them, with the papers that are on file. `counted` is what each adds to the figure. */
const presentEntries = async (db, figure, entries) => {
  const papers = await readPapers(db, entries);
  return entries.map((entry) => {
    const { student, youth, facts } = entry;
    const courses = coursesOf(entry, papers);
    const [{ courseId, courseTitle }] = courses;
    return {
      ...(student && {
        studentId: student.id,
        fullName: student.fullName,
        gender: student.gender,
        birthYear: Number(student.birthDate.slice(0, 4)),
        youth,
        documents: papers.ofStudent(student.id),
      }),
      villageId: (student ?? facts[0].course).villageId,
      ...(FIGURE_RULES[figure].counts !== 'person' && { courseId, courseTitle }),
      counted: countPicked(figure, facts),
      courses,
    };
  });
};

const matchingSearch = (entries, search) => {
  const words = searchWords(search);
  const keyOf = ({ student, facts }) => [student?.nameKey, ...facts.map(({ course }) => course.nameKey)].join(' ');
  return words.length > 0 ? entries.filter((entry) => holdsWords(keyOf(entry), words)) : [];
};

/** One page of the names behind a figure. A search looks in names and course titles. */
export const listFigureNames = async (db, query, context) => {
  const { params, value, entries } = await readEntries(db, query, context);
  const { items, total } = pageOfList(params.search ? matchingSearch(entries, params.search) : entries, params);
  return { items: await presentEntries(db, params.figure, items), total, value };
};

/** All the names behind a figure, with what a file needs in order to say which figure that is. */
export const readFigureList = async (db, query, context) => {
  const { params, selection, picked, value, entries } = await readEntries(db, query, context);
  const { from, to, figure, breakdown, key } = params;
  const { filters, terms } = selection;
  const items = [];
  for (const some of perStatement(entries)) items.push(...(await presentEntries(db, figure, some)));
  const sources = await noteSources(db, picked, [key, ...Object.values(filters)]);
  return { from, to, filters, terms, figure, breakdown, key, value, items, ...sources };
};
