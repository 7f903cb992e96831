import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerTest } from './support/backend.js';

const api = backendPerTest();
const dashboard = (filters) => bodyOf(api.viewer.get('/dashboard', filters));

it('shows zeros on a fresh install', async () => {
  expect(await dashboard()).toEqual({
    students: 0,
    courses: { active: 0, archived: 0 },
    teachers: 0,
    bySpecialty: [],
    byGender: { male: 0, female: 0 },
    attendanceRate: null,
  });
});

it('narrows students by their own village, and courses and teachers by the course’s', async () => {
  const { specialtyId } = await api.make.basics();
  const [away, farming, teacher] = [await api.make.place(), await api.make.specialty(), await api.make.teacher()];
  const students = [
    ...(await api.make.students(2)),
    await api.make.student({ gender: 'male', villageId: away.village.id, specialtyId: farming.id }),
  ];
  await api.make.session(await api.make.course({ students, leadTeacherId: teacher.id }), day(0), students, [
    'present',
    'present',
    'absent',
  ]);
  const ended = await api.make.course({ villageId: away.village.id, endDate: day(-1) });
  await api.clerk.post(`/courses/${ended.id}/archive`).expect(200);

  expect(await dashboard()).toEqual({
    students: 3,
    courses: { active: 1, archived: 1 },
    teachers: 1,
    bySpecialty: [
      { specialtyId, count: 2 },
      { specialtyId: farming.id, count: 1 },
    ],
    byGender: { male: 1, female: 2 },
    attendanceRate: 66.7,
  });
  for (const { id } of Object.values(away)) {
    expect(await dashboard({ regionId: id })).toMatchObject({
      students: 1,
      courses: { active: 0, archived: 1 },
      teachers: 0,
      attendanceRate: 0,
    });
  }
  expect(await dashboard({ gender: 'female' })).toMatchObject({
    students: 2,
    courses: { active: 1 },
    teachers: 0,
    attendanceRate: 100,
  });
});
