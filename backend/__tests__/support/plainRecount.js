import { differenceInYears, parseISO } from 'date-fns';
import { plainOutcomes } from './plainOutcomes.js';

// A period report counted the slow way, straight from its definitions and with none of the product's code.
// An enrollment is `{ student, course, marks: [{ date, status }], scores: [before, after], importedDays, visits, handovers }`.

const once = (values) => [...new Set(values)];
const earliest = (dates) => dates.toSorted()[0];

const daysOf = ({ course, marks, importedDays }) =>
  course.importedSessions
    ? Array(importedDays).fill(course.endDate)
    : marks.filter(({ status }) => status === 'present').map(({ date }) => date);

export const plainRecount = (
  { courses, enrollments },
  { from, to, placeBy, ...filters },
  { today, completionPercent, youthMinAge, youthMaxAge, ...settings },
) => {
  const within = (date) => date >= from && date <= to && date <= today;
  const placeOf = ({ student, course }) => (placeBy === 'home' ? student : course);
  const matches = (row) =>
    Object.entries({
      gender: row.student.gender,
      kind: row.course.kind,
      specialtyId: row.course.specialtyId,
      projectId: row.course.projectId,
      regionId: placeOf(row).stateId,
    }).every(([filter, value]) => !filters[filter] || filters[filter].split(',').includes(value));

  const crowds = courses
    .filter(({ kind }) => kind === 'awareness')
    .flatMap((course) => [
      { course, student: { ...course, gender: 'female' }, size: course.headCountFemale },
      { course, student: { ...course, gender: 'male' }, size: course.headCountMale },
    ])
    .filter((crowd) => crowd.size > 0 && matches(crowd));
  const matching = enrollments.filter(matches);

  const firstDayEver = (student) => earliest(enrollments.filter((row) => row.student === student).flatMap(daysOf));
  const sessionsOf = (course) =>
    course.importedSessions ??
    once(enrollments.filter((row) => row.course === course).flatMap(({ marks }) => marks.map(({ date }) => date)))
      .length;
  const completes = (row) =>
    row.course.endDate < today && daysOf(row).length / sessionsOf(row.course) >= completionPercent / 100;
  const isTested = ({ scores }) => !scores.includes(null);
  const outcomes = plainOutcomes(enrollments, { ...settings, from, to, today, within, completes });
  const isYouth = (student) => {
    const firstStart = (test) =>
      earliest(matching.filter((row) => row.student === student && test(row)).map(({ course }) => course.startDate));
    const start =
      firstStart((row) => daysOf(row).some(within)) ??
      firstStart((row) => within(row.course.endDate) && (daysOf(row).length > 0 || isTested(row))) ??
      firstStart(outcomes.counts);
    const age = start && differenceInYears(parseISO(start), parseISO(student.birthDate));
    return age >= youthMinAge && age <= youthMaxAge;
  };

  const figures = (inGroup = () => true, month = '') => {
    const counts = (date) => within(date) && date.startsWith(month);
    const peopleIn = (rows) => once(rows.map(({ student }) => student));
    const own = matching.filter(inGroup);
    const attended = own.filter((row) => daysOf(row).some(counts));
    const ended = own.filter(({ course }) => counts(course.endDate));
    const held = [...ended.filter((row) => daysOf(row).length > 0), ...crowds.filter(inGroup)];
    return {
      people: peopleIn(attended).length,
      women: peopleIn(attended).filter(({ gender }) => gender === 'female').length,
      youth: peopleIn(attended).filter(isYouth).length,
      firstTime: peopleIn(attended).filter((student) => counts(firstDayEver(student))).length,
      participations: attended.length,
      completions: ended.filter(completes).length,
      trained: peopleIn(ended.filter((row) => completes(row) && row.course.kind !== 'awareness')).length,
      personDays: own.flatMap(daysOf).filter(counts).length,
      coursesHeld: once(held.map(({ course }) => course)).filter(({ endDate }) => counts(endDate)).length,
      tested: ended.filter(isTested).length,
      improved: ended.filter((row) => isTested(row) && row.scores[1] > row.scores[0]).length,
      ...(!month && outcomes.followUp(own)),
      ...outcomes.kits(own.map((row) => ({ ...row, handovers: row.handovers.filter(({ date }) => counts(date)) }))),
    };
  };
  const groups = (keys, figuresOf) =>
    Object.fromEntries(
      once(keys)
        .map((key) => [key, figuresOf(key)])
        .filter(([key, counted]) => key && Object.values(counted).some(Boolean)),
    );
  const by = (keyOf) => groups([...matching, ...crowds].map(keyOf), (key) => figures((row) => keyOf(row) === key));
  const handovers = enrollments.flatMap((row) => row.handovers);
  const taught = (id) => matching.filter(({ course }) => course.subjectIds.includes(id));
  const months = [
    ...enrollments.flatMap(daysOf),
    ...courses.map(({ endDate }) => endDate),
    ...handovers.map(({ date }) => date),
  ].map((date) => date.slice(0, 7));

  return {
    totals: figures(),
    byMonth: groups(months, (month) => figures(undefined, month)),
    byGender: by(({ student }) => student.gender),
    byAge: by(({ student, size }) => !size && (isYouth(student) ? 'youth' : 'other')),
    byPlace: by((row) => placeOf(row)[filters.regionId ? 'villageId' : 'stateId']),
    bySpecialty: by(({ course }) => course.specialtyId),
    byKind: by(({ course }) => course.kind),
    byProject: by(({ course }) => course.projectId),
    bySubject: groups(
      courses.flatMap(({ subjectIds }) => subjectIds),
      (id) => outcomes.followUp(taught(id), id),
    ),
    byItem: groups(
      handovers.map(({ itemId }) => itemId),
      (id) => outcomes.kits(matching, id),
    ),
  };
};
