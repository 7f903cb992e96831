import { findRow, findRows, pageOfList } from '../../../common/queries/rows.js';
import { hasCrowd } from '../../../common/rules/courses.js';
import { validate } from '../../../common/rules/fields.js';
import { BREAKDOWNS, figureSchema, monthsBetween, periodSchema } from '../../../common/rules/periodReport.js';
import { levelBelow } from '../../../common/rules/reference.js';
import { scopeOf } from '../../../common/scope/within.js';
import { requireExisting } from '../../../common/writes/checks.js';
import { countsPeople, figuresOf, groupRecords, recordsBehind } from './figures.js';
import { readPeriodRecords } from './periodRecords.js';

const FILTER_TABLES = { regionId: 'regions', specialtyId: 'specialties', cooperativeId: 'cooperatives' };
const LONGEST_FULL_TREND = 24;

/** Places are told apart at the first level where the tree branches: by department, in a programme with one state. */
const placeLevelUnder = async (db, regionId) => {
  const level = levelBelow((await findRow(db, 'regions', { id: regionId }))?.level) ?? 'village';
  const children = await findRows(db, 'regions', { parentId: regionId });
  return children.length === 1 ? placeLevelUnder(db, children[0].id) : level;
};

// Quiet months belong in a trend, but not the decades before a programme began.
const trendMonths = ({ from, to }, activeMonths) => {
  const months = monthsBetween(from, to);
  return months.length <= LONGEST_FULL_TREND ? months : activeMonths.sort();
};

const largestFirst = (first, second) => second.people - first.people || (first.key < second.key ? -1 : 1);

const breakdownOf = (breakdown, records, placeLevel, period) => {
  const groups = groupRecords(breakdown, records, placeLevel);
  const rowOf = (key) => ({ key, ...figuresOf(groups.get(key) ?? []) });
  const keys = [...groups.keys()];
  return breakdown === 'byMonth' ? trendMonths(period, keys).map(rowOf) : keys.map(rowOf).sort(largestFirst);
};

// A crowd has no cooperative, so none is counted under that filter.
const headCountsOf = (courses, { to, gender, cooperativeId }, { today }) => {
  const counted = courses.filter(
    (course) => !cooperativeId && hasCrowd(course) && course.endDate <= to && course.endDate <= today,
  );
  const sum = (column) => counted.reduce((total, course) => total + course[column], 0);
  return {
    courses: counted.length,
    female: gender === 'male' ? 0 : sum('headCountFemale'),
    male: gender === 'female' ? 0 : sum('headCountMale'),
  };
};

const namesOf = async (db, ids) => {
  const names = {};
  for (const table of Object.values(FILTER_TABLES)) {
    for (const { id, name, nameAr, nameFr, nameEn } of await findRows(db, table, { id: ids }))
      names[id] = { name, nameAr, nameFr, nameEn };
  }
  return names;
};

export const buildPeriodReport = async (db, query, context) => {
  const params = validate(periodSchema, query);
  const { from, to, ...asked } = params;
  const filters = Object.fromEntries(Object.entries(asked).filter(([, value]) => value));
  for (const [filter, table] of Object.entries(FILTER_TABLES)) await requireExisting(db, table, filter, params[filter]);

  const { records, courses, terms } = await readPeriodRecords(db, params, context);
  const placeLevel = await placeLevelUnder(db, params.regionId);
  const breakdowns = Object.fromEntries(
    BREAKDOWNS.map((name) => [name, breakdownOf(name, records, placeLevel, params)]),
  );
  const named = [...breakdowns.byPlace, ...breakdowns.bySpecialty].map(({ key }) => key);
  const regionIds = Object.values(scopeOf(db)?.places ?? {}).flat();
  return {
    from,
    to,
    filters,
    regionIds,
    terms,
    placeLevel,
    totals: figuresOf(records),
    ...breakdowns,
    headCounts: headCountsOf(courses, params, terms),
    names: await namesOf(db, [...named, ...regionIds, ...Object.values(filters)]),
  };
};

/** One page of the names behind a figure. A participation or a completion also names its course. */
export const listFigureNames = async (db, query, context) => {
  const { figure, breakdown, key, page, pageSize, ...params } = validate(figureSchema, query);
  const { records } = await readPeriodRecords(db, params, context, ['fullName', 'nameKey', 'gender', 'villageId']);
  const group = breakdown
    ? groupRecords(breakdown, records, await placeLevelUnder(db, params.regionId)).get(key)
    : records;
  const orderOf = ({ person, course }) => `${person.columns.nameKey} ${person.id} ${course.id}`;
  const listed = recordsBehind(figure, group ?? [])
    .map((record) => [orderOf(record), record])
    .sort(([first], [second]) => (first < second ? -1 : 1));

  const names = listed.map(([, { person, course }]) => ({
    studentId: person.id,
    fullName: person.columns.fullName,
    gender: person.columns.gender,
    villageId: person.columns.villageId,
    ...(!countsPeople(figure) && { courseId: course.id, courseTitle: course.title }),
  }));
  return pageOfList(names, { page, pageSize });
};
