import { rerunOf } from '../rules/courses.js';
import { ageOn } from '../rules/dates.js';
import { birthYearAt, studentSchema } from '../rules/students.js';

it.each(['2027-01-01', '2027-06-30', '2027-07-01', '2027-12-31', '2028-02-29'])(
  'an age given on %s is the age then shown',
  (today) => {
    const shown = (age) =>
      ageOn(today, studentSchema.cast({ birthDate: birthYearAt(age, today) }, { assert: false }).birthDate);
    expect([10, 35, 100].map(shown)).toEqual([10, 35, 100]);
  },
);

it('runs a course again without its results, its inactive teachers, or more sessions than days', () => {
  const course = {
    id: 'first',
    title: 'Ponds',
    capacity: 25,
    subjectIds: ['feeding'],
    plannedSessions: 5,
    leadTeacherId: 'left',
    assistantIds: ['stayed', 'retired'],
    headCountFemale: 40,
    archivedAt: '2026-12-01T00:00:00.000Z',
  };
  const teachers = ['left', 'stayed', 'retired'].map((id) => ({ id, active: id === 'stayed' }));
  const placeAndDates = { villageId: 'gani', startDate: '2027-02-01', endDate: '2027-02-03' };

  expect(rerunOf(course, placeAndDates, teachers)).toEqual({
    ...placeAndDates,
    title: 'Ponds',
    capacity: 25,
    subjectIds: ['feeding'],
    plannedSessions: 3,
    leadTeacherId: null,
    assistantIds: ['stayed'],
  });
});
