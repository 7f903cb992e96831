import { FIGURES } from '../../../common/rules/periodReport.js';

// A set of figures is a number with a bit for each, so that one pass over the records counts them all.
const BIT = Object.fromEntries(FIGURES.map((figure, index) => [figure, 1 << index]));
const ONCE_PER_PERSON = BIT.people | BIT.women | BIT.youth | BIT.firstTime;

const figuresFor = ({ attended, completed, isFirstTime, person }) =>
  (attended && BIT.people | BIT.participations | (person.isWoman && BIT.women) | (person.isYouth && BIT.youth)) |
  (isFirstTime && BIT.firstTime) |
  (completed && BIT.completions);

/** For each record, the figures that it adds one to. A figure and its list of names both come from here. */
const additionsOf = (records) => {
  const countedIn = new Uint8Array(records.reduce((most, { person }) => Math.max(most, person.number), 0) + 1);
  return records.map((record) => {
    const added = figuresFor(record) & ~countedIn[record.person.number];
    countedIn[record.person.number] |= added & ONCE_PER_PERSON;
    return added;
  });
};

export const countsPeople = (figure) => Boolean(BIT[figure] & ONCE_PER_PERSON);

export const recordsBehind = (figure, records) => {
  const additions = additionsOf(records);
  return records.filter((_, index) => additions[index] & BIT[figure]);
};

export const figuresOf = (records) => {
  const additions = additionsOf(records);
  const countOf = (bit) => additions.reduce((count, added) => (added & bit ? count + 1 : count), 0);
  return Object.fromEntries(FIGURES.map((figure) => [figure, countOf(BIT[figure])]));
};

// A record is attended in each month with a presence, completed in its course's last, and a first time in one at most.
const splitByMonth = ({ person, course, months, completed, isFirstTime }) => {
  const endMonth = course.endDate.slice(0, 7);
  return (completed && !months.includes(endMonth) ? [...months, endMonth] : months).map((month) => {
    const attended = months.includes(month);
    return {
      person,
      course,
      month,
      attended,
      completed: completed && month === endMonth,
      isFirstTime: isFirstTime && attended && person.firstPresentEver.startsWith(month),
    };
  });
};

const GROUP_KEYS = {
  byMonth: ({ month }) => month,
  byGender: ({ person }) => (person.isWoman ? 'female' : 'male'),
  byAge: ({ person }) => (person.isYouth ? 'youth' : 'other'),
  byPlace: ({ course }, placeColumn) => course[placeColumn],
  bySpecialty: ({ course }) => course.specialtyId,
  byKind: ({ course }) => course.kind,
};

/** A breakdown's records, by the key of their group. */
export const groupRecords = (breakdown, records, placeLevel) => {
  const [groups, keyOf, placeColumn] = [new Map(), GROUP_KEYS[breakdown], `${placeLevel}Id`];
  const add = (record) => {
    const key = keyOf(record, placeColumn);
    groups.get(key)?.push(record) ?? groups.set(key, [record]);
  };
  records.forEach(breakdown === 'byMonth' ? (record) => splitByMonth(record).forEach(add) : add);
  return groups;
};
