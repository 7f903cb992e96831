import { differenceInYears, parseISO } from 'date-fns';

// A period report counted the slow way, straight from its definitions and with none of the product's code.
// `marks` is a list of `{ student, course, date, status }`.

const once = (values) => [...new Set(values)];
const pairs = (marks) => once(marks.map(({ student, course }) => `${student.id} ${course.id}`));

export const plainRecount = (
  marks,
  { from, to, ...filters },
  { today, completionPercent, youthMinAge, youthMaxAge },
) => {
  const within = (date) => date >= from && date <= to;
  const allPresent = marks.filter(({ status }) => status === 'present');
  const matches = ({ student, course }) =>
    Object.entries({
      gender: student.gender,
      kind: course.kind,
      specialtyId: course.specialtyId,
      regionId: course.stateId,
    }).every(([filter, value]) => !filters[filter] || filters[filter] === value);
  const present = allPresent.filter((mark) => matches(mark) && within(mark.date));

  const earliestMark = (student) =>
    allPresent
      .filter((mark) => mark.student === student)
      .map(({ date }) => date)
      .sort()[0];
  const completes = ({ student, course }) => {
    const sessions = once(marks.filter((mark) => mark.course === course).map(({ date }) => date)).length;
    const attended = allPresent.filter((mark) => mark.course === course && mark.student === student).length;
    return within(course.endDate) && course.endDate < today && attended / sessions >= completionPercent / 100;
  };
  const completed = allPresent.filter((mark) => matches(mark) && completes(mark));
  const isYouth = (student) => {
    const firstStart = (list) =>
      list
        .filter((mark) => mark.student === student)
        .map(({ course }) => course.startDate)
        .sort()[0];
    const age = differenceInYears(parseISO(firstStart(present) ?? firstStart(completed)), parseISO(student.birthDate));
    return age >= youthMinAge && age <= youthMaxAge;
  };

  const figures = (inGroup = () => true, month = '') => {
    const own = present.filter((mark) => inGroup(mark) && mark.date.startsWith(month));
    const people = once(own.map(({ student }) => student));
    return {
      people: people.length,
      women: people.filter(({ gender }) => gender === 'female').length,
      youth: people.filter(isYouth).length,
      firstTime: people.filter((student) => within(earliestMark(student)) && earliestMark(student).startsWith(month))
        .length,
      participations: pairs(own).length,
      completions: pairs(completed.filter((mark) => inGroup(mark) && mark.course.endDate.startsWith(month))).length,
    };
  };
  const by = (keyOf) =>
    Object.fromEntries(
      once([...present, ...completed].map(keyOf)).map((key) => [key, figures((mark) => keyOf(mark) === key)]),
    );
  const months = once(
    [...present.map(({ date }) => date), ...completed.map(({ course }) => course.endDate)].map((date) =>
      date.slice(0, 7),
    ),
  );

  return {
    totals: figures(),
    byMonth: Object.fromEntries(months.map((month) => [month, figures(undefined, month)])),
    byGender: by(({ student }) => student.gender),
    byAge: by(({ student }) => (isYouth(student) ? 'youth' : 'other')),
    byPlace: by(({ course }) => (filters.regionId ? course.villageId : course.stateId)),
    bySpecialty: by(({ course }) => course.specialtyId),
    byKind: by(({ course }) => course.kind),
  };
};
