import { bodyOf } from '../../dev/apiClient.js';
import { addDemoProgramme } from '../../dev/demoProgramme.js';
import { day } from '../../dev/records.js';

export const SIGNED_OUT_SCREENS = ['/sign-in', '/recover', '/setup'];

export const NEW_PASSWORD_SCREEN = '/new-password';

/** The address of every screen behind the sign-in, given the ids of the records to show. */
export const signedInScreens = ({
  student,
  twin,
  teacher,
  course,
  endedCourse,
  user,
  report,
  project,
  kitCourse,
  dueVillage,
}) => [
  '/',
  '/students',
  '/students/new',
  `/students/${student}`,
  `/students/${student}/edit`,
  '/teachers',
  '/teachers/new',
  `/teachers/${teacher}`,
  `/teachers/${teacher}/edit`,
  '/courses',
  '/courses/new',
  ...['', '/edit', '/enroll', '/attendance', '/grid'].map((page) => `/courses/${course}${page}`),
  ...['/attachments', '/undertakings', '/evaluate', '/results', '/scores'].map(
    (page) => `/courses/${endedCourse}${page}`,
  ),
  `/reports?from=${day(-360)}&to=${day(0)}`,
  `/reports/names?figure=women&from=${day(-360)}&to=${day(0)}`,
  '/reports/coverage',
  '/reports/data',
  '/to-do/signedSheets',
  '/to-do/dropouts',
  '/reports/kept',
  `/reports/kept/${report}`,
  `/reports/differences?id=${report}&figure=personDays`,
  `/reports/projects/${project}?from=${day(-120)}&to=${day(-30)}`,
  `/reports/projects/${project}/courses`,
  '/settings/projects',
  '/follow-ups',
  `/follow-ups/${dueVillage}`,
  ...['/kits', '/hand-over'].map((page) => `/courses/${kitCourse}${page}`),
  '/kits/doubles',
  '/settings/items',
  '/settings/questions',
  '/settings/follow-up',
  '/duplicates',
  `/duplicates/compare?id=${student}&otherId=${twin}`,
  '/import/students',
  '/import/participations',
  '/import/places',
  '/history',
  '/sync',
  '/review',
  '/help',
  '/settings',
  ...['regions', 'cooperatives', 'proposals', 'specialties', 'subjects'].map((list) => `/settings/${list}`),
  ...['language', 'password', 'lock', 'organisation', 'certificates', 'devices', 'email', 'backups'].map(
    (page) => `/settings/${page}`,
  ),
  '/settings/users',
  '/settings/users/new',
  `/settings/users/${user}`,
  '/+not-found',
];

/** Adds the demo programme, a duplicate and an outdated kept report, and gives the ids that `signedInScreens` takes. */
export const fillScreens = async ({ admin, sessions }) => {
  await addDemoProgramme(admin);
  const list = async (path, filters) => (await bodyOf(admin.get(path, filters))).items;
  const courses = await list('/courses');
  const course = courses.find(({ status }) => status === 'active');
  const [{ id: studentId }] = await list('/students', { courseId: course.id });
  const { fullName, gender, birthDate, villageId, specialtyId } = await bodyOf(admin.get(`/students/${studentId}`));
  const twin = await bodyOf(
    admin.post('/students', {
      fullName: fullName.split(' ').reverse().join(' '),
      phone: '22000001',
      gender,
      birthDate,
      villageId,
      specialtyId,
    }),
  );
  await bodyOf(admin.post('/cooperative-proposals', { name: 'Bokk Jom', villageId }));
  const report = await bodyOf(admin.post('/reports/kept', { from: day(-90), to: day(0) }));
  const { studentId: markedId } = (await list(`/courses/${course.id}/attendance`, { sessionDate: day(-1) })).findLast(
    ({ status }) => status === 'present',
  );
  await bodyOf(admin.delete(`/courses/${course.id}/enrollments/${markedId}`));

  return {
    student: studentId,
    twin: twin.id,
    teacher: (await list('/teachers'))[0].id,
    course: course.id,
    endedCourse: courses.find(({ status }) => status === 'finished').id,
    user: sessions.clerk.user.id,
    report: report.id,
    project: (await list('/projects'))[0].id,
    kitCourse: (await list('/handovers'))[0].courseId,
    dueVillage: (await list('/due-visits'))[0].villageId,
  };
};
