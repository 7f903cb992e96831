import { byKey } from '../../../../common/queries/rows.js';
import { ANCESTRY } from '../../../../common/records/columns.js';
import { searchKey } from '../../../../common/rules/text.js';
import { liesWithin } from '../../../../common/scope/places.js';
import { scopeOf } from '../../../../common/scope/within.js';
import { groupBy } from '../../figures/breakdowns.js';
import { rowsAmong } from '../../storage/batches.js';

const STORED_COLUMNS = [
  ...['id', 'title', 'startDate', 'endDate', 'villageId', 'specialtyId', 'kind', 'projectId'],
  ...['capacity', 'importedSessions', 'archivedAt', 'updatedAt'],
];
/** What the rows of one course must agree on, with the field that gives it. */
const AGREED = { sessions: 'sessions', kind: 'courseKind', projectId: 'project' };

const identityOf = ({ title, startDate, endDate }) => `${searchKey(title)} ${startDate} ${endDate}`;

/** Of those that tie, the first. */
const commonest = (values) =>
  [...groupBy(values, (value) => value).values()].sort((a, b) => b.length - a.length)[0]?.[0] ?? null;

/** One title may have run in several places on the same dates. If the rows name one place only, it holds for them all. */
const splitByPlace = (entries) => {
  const byPlace = groupBy(entries, ({ course }) => course.villageId ?? 'none');
  return byPlace.size - byPlace.has('none') > 1 ? [...byPlace.values()] : [entries];
};

const describeCourse = (entries, hasSiblings, namesakes = []) => {
  const given = (name) => commonest(entries.map(({ course }) => course[name]));
  const usual = (name) => commonest(entries.map(({ fields }) => fields[name]));
  const place = given('villageId');
  const villageId = place ?? usual('villageId');
  const stored =
    namesakes.find((namesake) => namesake.villageId === villageId) ??
    (!place && namesakes.length === 1 ? namesakes[0] : undefined);
  return {
    ...entries[0].course,
    villageId,
    specialtyId: usual('specialtyId'),
    sessions: given('sessions'),
    kind: given('kind') ?? 'training',
    projectId: given('projectId'),
    stored,
    isAmbiguous: !place && (hasSiblings || (!stored && namesakes.length > 1)),
    entries,
  };
};

/** Whether a row's own cells say otherwise than the register does of its course. */
const contradicts = (cells, { kind, projectId, importedSessions: sessions }) =>
  Object.entries({ kind, projectId, ...(sessions && { sessions }) }).some(
    ([name, value]) => cells[name] && cells[name] !== value,
  );

/**
 * Sorts the entries into courses, each with its `stored` row if the register has it. Gives the entries that fit theirs,
 * in order, each with that one `course` in place of its own cells.
 */
export const settleCourses = async (db, { entries, newItems }, findings) => {
  const startDates = entries.map(({ course }) => course.startDate);
  const namesakes = groupBy(await rowsAmong(db, 'courses', 'startDate', startDates, STORED_COLUMNS), identityOf);
  const courses = [...groupBy(entries, ({ course }) => identityOf(course))].flatMap(([identity, alike]) =>
    splitByPlace(alike).map((own, _, all) => describeCourse(own, all.length > 1, namesakes.get(identity))),
  );

  const readLive = async (table, field, columns) => {
    const ids = courses.map((course) => course[field]);
    return byKey([...(await rowsAmong(db, table, 'id', ids, columns)), ...newItems], 'id');
  };
  const villages = await readLive('regions', 'villageId', ['id', 'level', ...ANCESTRY]);
  const projects = await readLive('projects', 'projectId');
  const faultOf = ({ villageId, projectId, stored, isAmbiguous }) => {
    if (isAmbiguous) return { field: 'coursePlace', code: 'course_ambiguous' };
    if (stored) return undefined;
    if (!villages.has(villageId)) return { field: 'coursePlace', code: 'missing_regions' };
    if (scopeOf(db) && !liesWithin(scopeOf(db), villages.get(villageId)))
      return { field: 'coursePlace', code: 'outside_places' };
    return projectId && !projects.has(projectId) ? { field: 'project', code: 'missing_projects' } : undefined;
  };

  const fitting = courses.flatMap(({ entries: own, ...course }) => {
    const fault = faultOf(course);
    return own.flatMap((entry) => {
      const odd = Object.keys(AGREED).filter((name) => entry.course[name] && entry.course[name] !== course[name]);
      const faults = fault ? [fault] : odd.map((name) => ({ field: AGREED[name], code: 'course_varies' }));
      if (faults.length > 0) findings.fail(entry.row, faults);
      else if (course.stored && contradicts(entry.course, course.stored)) findings.notice('course_kept', entry.row);
      return faults.length > 0 ? [] : { ...entry, course };
    });
  });
  return fitting.sort((a, b) => a.row - b.row);
};
