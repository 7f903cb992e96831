import { FIGURES } from '../../../common/rules/periodReport.js';

const COUNTED_IN = {
  people: ({ attended }) => attended,
  women: ({ attended, isWoman }) => attended && isWoman,
  youth: ({ attended, isYouth }) => attended && isYouth,
  firstTime: ({ isFirstTime }) => isFirstTime,
  participations: ({ attended }) => attended,
  completions: ({ completed }) => completed,
};

export const countsPeople = (figure) => !['participations', 'completions'].includes(figure);

/** The records behind a figure. Both the figure and its list of names come from here, so they cannot differ. */
export const recordsBehind = (figure, records) => {
  const counted = records.filter(COUNTED_IN[figure]);
  if (!countsPeople(figure)) return counted;
  const times = new Uint32Array(counted.reduce((most, { person }) => Math.max(most, person), 0) + 1);
  return counted.filter(({ person }) => times[person]++ === 0);
};

export const figuresOf = (records) =>
  Object.fromEntries(FIGURES.map((figure) => [figure, recordsBehind(figure, records).length]));

// A record is attended in each month with a presence, completed in its course's last, and a first time in one at most.
const splitByMonth = (record) => {
  const [endMonth, firstMonth] = [record.course.endDate.slice(0, 7), record.student.firstPresentEver.slice(0, 7)];
  const months = record.completed && !record.months.includes(endMonth) ? [...record.months, endMonth] : record.months;
  return months.map((month) => {
    const attended = record.months.includes(month);
    return {
      ...record,
      months: [month],
      attended,
      completed: record.completed && month === endMonth,
      isFirstTime: record.isFirstTime && attended && month === firstMonth,
    };
  });
};

const GROUP_KEYS = {
  byMonth: ({ months }) => months[0],
  byGender: ({ isWoman }) => (isWoman ? 'female' : 'male'),
  byAge: ({ isYouth }) => (isYouth ? 'youth' : 'other'),
  byPlace: ({ course }, placeLevel) => course[`${placeLevel}Id`],
  bySpecialty: ({ course }) => course.specialtyId,
  byKind: ({ course }) => course.kind,
};

/** A breakdown's records, by the key of their group. */
export const groupRecords = (breakdown, records, placeLevel) => {
  const groups = new Map();
  for (const record of breakdown === 'byMonth' ? records.flatMap(splitByMonth) : records) {
    if (!record.attended && !record.completed) continue;
    const key = GROUP_KEYS[breakdown](record, placeLevel);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
};
