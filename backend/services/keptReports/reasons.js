import { matching } from '../../../common/queries/conditions.js';
import { byKey, findRows } from '../../../common/queries/rows.js';
import { groupBy } from '../figures/breakdowns.js';
import { FIGURE_RULES } from '../figures/figures.js';
import { prepareFilters } from '../figures/filters.js';
import { readTerms } from '../figures/selection.js';
import { selectFullEntries } from '../history/shortEntries.js';

const EVERY_FIGURE_RESTS_ON = ['courses.startDate', 'courses.endDate', 'enrollments.importedDays'];
const TERMS = ['completionPercent', 'youthMinAge', 'youthMaxAge', 'followUpDays'];

const readChanges = async (entries, column, ids, since) => {
  const query = entries.selectAll().where('at', '>=', since);
  return groupBy(await query.where(matching({ [column]: ids })).execute(), (entry) => entry[column]);
};

const latest = (entries) => entries.reduce((last, entry) => (last?.id > entry.id ? last : entry), undefined);

const because = (reason, { entity, at, userName }, field) => ({ reason, entity, field, at, by: userName });

/** Gives a function that tells why one of `rows` differs in a kept report's `line`, from what has happened since. */
export const readReasons = async (db, { report, line, group, rows }, { now }) => {
  const [studentIds, courseIds] = [rows.map((row) => row.studentId), rows.flatMap((row) => row.courseIds)];
  const students = byKey(await findRows(db, 'students', { id: studentIds }), 'id');
  const courses = byKey(await findRows(db, 'courses', { id: courseIds }), 'id');
  const ofStudents = await readChanges(selectFullEntries(db), 'studentId', studentIds, report.keptAt);
  const ofCourses = await readChanges(db.selectFrom('history'), 'courseId', courseIds, report.keptAt);
  const terms = await readTerms(db, report.filters.projectId, now);

  const { restsOn, inAnyCourse } = FIGURE_RULES[line.figure];
  const causes = [
    ...EVERY_FIGURE_RESTS_ON,
    ...restsOn,
    ...(group ? FIGURE_RULES[group].restsOn : []),
    ...(await prepareFilters(db, line.filters)).restsOn,
  ];
  const haveTermsChanged = TERMS.some(
    (term) => causes.includes(`settings.${term}`) && terms[term] !== report.terms[term],
  );
  const fieldOf = ({ entity, newValues }) =>
    Object.keys(JSON.parse(newValues) ?? {}).find((field) => causes.includes(`${entity}.${field}`));
  const matters = (entry) => causes.includes(entry.entity) || fieldOf(entry);

  return (row) => {
    const isLoss = row.now < row.kept;
    if (row.studentId && !students.has(row.studentId)) return { reason: 'erased' };
    if (isLoss && row.wasMerged && row.now > 0) return { reason: 'merged' };
    if (isLoss && !row.courseIds.some((id) => courses.has(id))) return { reason: 'courseDeleted' };

    const inCourses = row.courseIds.flatMap((id) => ofCourses.get(id) ?? []);
    const own = (ofStudents.get(row.studentId) ?? []).filter(
      ({ courseId }) => inAnyCourse || !courseId || row.courseIds.includes(courseId),
    );
    const leavings = own.filter(({ entity, action }) => entity === 'enrollments' && action === 'delete');
    const hasLeft = (id) => leavings.some(({ courseId }) => courseId === id);
    if (isLoss && row.courseIds.every(hasLeft))
      return because('unenrolled', latest(leavings.filter(({ courseId }) => row.courseIds.includes(courseId))));
    const ownChanges = own.filter((entry) => matters(entry) && !(isLoss && hasLeft(entry.courseId)));
    if (haveTermsChanged && ownChanges.length === 0) return { reason: 'terms' };
    const change = latest(
      [...ownChanges, ...inCourses.filter(({ studentId }) => !studentId || !row.studentId)].filter(matters),
    );
    // Who changed another course is not this reader's to know.
    if (change?.courseId && !row.courseIds.includes(change.courseId))
      return { reason: 'changed', entity: change.entity };
    if (change) return because('changed', change, fieldOf(change));

    if (!isLoss && row.courseIds.some((id) => courses.get(id)?.endDate >= report.terms.today))
      return { reason: 'ended' };
    // A deleted course has entries for its roll, but none for its marks.
    if (
      inAnyCourse &&
      causes.includes('attendance') &&
      leavings.some(({ courseId }) => !row.courseIds.includes(courseId))
    )
      return { reason: 'changed', entity: 'attendance' };
    const session = latest(inCourses.filter(({ entity, action }) => entity === 'attendance' && action !== 'update'));
    return session ? because('sessions', session) : { reason: row.wasMerged ? 'merged' : 'other' };
  };
};
