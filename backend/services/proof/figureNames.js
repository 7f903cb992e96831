import { boundsOf, byKey, findRows } from '../../../common/queries/rows.js';
import { sessionsCounted } from '../../../common/rules/completion.js';
import { dayNumber } from '../../../common/rules/dates.js';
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
const readEntries = async (db, query, context, columns = NAME_COLUMNS) => {
  const params = validate(figureSchema, query);
  const { counts, pick } = FIGURE_RULES[params.figure];
  const selection = await selectPeriod(db, params, context, counts === 'course' ? [] : columns);
  const picked = pick(params.breakdown ? groupOf(selection, params) : selection);
  const entries = [...groupBy(picked, (fact) => fact[counts]).values()].map((facts) => {
    const [{ course, person }] = facts;
    const student = counts === 'course' ? null : person.row;
    return {
      student,
      youth: selection.isYouth(person),
      facts,
      counted: countPicked(params.figure, facts),
      order: `${student?.nameKey}\t${student?.id}${course.startDate}${course.id}`,
    };
  });
  return { params, selection, picked, value: countPicked(params.figure, picked), entries: entries.sort(byOrder) };
};

const coursesOf = ({ student, facts }, papers) =>
  [...groupBy(facts, ({ course }) => course).keys()]
    .sort((first, second) => dayNumber(first.startDate) - dayNumber(second.startDate))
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
    const { student, youth, facts, counted } = entry;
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
      counted,
      courses,
    };
  });
};

const matchingSearch = (entries, search) => {
  const words = searchWords(search);
  const keyOf = ({ student, facts }) => [student?.nameKey, ...facts.map(({ course }) => course.nameKey)].join(' ');
  return words.length > 0 ? entries.filter((entry) => holdsWords(keyOf(entry), words)) : [];
};

/**
 * The entries behind a figure, as ids and numbers in one `text`, which passes between threads far more quickly than
 * objects. `starts` says where each begins. A search looks in names and course titles.
 */
export const readPackedNames = async (db, query, context) => {
  const { params, value, entries } = await readEntries(db, query, context, ['nameKey']);
  const lines = (params.search ? matchingSearch(entries, params.search) : entries).map(
    ({ student, youth, counted, facts }) =>
      `,${JSON.stringify([student?.id, youth, counted, [...new Set(facts.map(({ course }) => course.id))]])}`,
  );
  const starts = new Uint32Array(lines.length + 1);
  lines.forEach((line, index) => (starts[index + 1] = starts[index] + line.length));
  return { value, total: lines.length, starts, text: lines.join('') };
};

/** One page of what `readPackedNames` gave. `db` must be in the state that it was in then. */
export const pageOfNames = async (db, { value, total, starts, text }, params) => {
  const { offset, pageSize } = boundsOf(params);
  const [start, end] = [offset, offset + pageSize].map((index) => starts[Math.min(index, total)]);
  const rows = JSON.parse(`[${text.slice(start + 1, end)}]`);
  const read = async (table, ids) => byKey(await findRows(db, table, { id: [...new Set(ids)] }), 'id');
  const students = await read(
    'students',
    rows.flatMap(([id]) => id ?? []),
  );
  const courses = await read(
    'courses',
    rows.flatMap((row) => row.at(-1)),
  );
  const entries = rows.map(([studentId, youth, counted, courseIds]) => ({
    student: students.get(studentId),
    youth,
    counted,
    facts: courseIds.map((id) => ({ course: courses.get(id) })),
  }));
  return { items: await presentEntries(db, params.figure, entries), total, value };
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
