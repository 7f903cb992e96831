import { bodyOf } from '../../../dev/apiClient.js';
import { day } from '../../../dev/records.js';
import { attachToCourse } from '../../../dev/sampleFiles.js';

/** Fills a site with one record of each kind. Gives `records` by their route, and `addressOf(routePath)`, which names them. */
export const makeOneOfEverything = async ({ admin, make, sessions }) => {
  const post = (path, body) => bodyOf(admin.post(path, body));
  const upload = (path, text, name) => bodyOf(admin.post(path).attach('file', Buffer.from(text), name));
  const firstOf = async (path) => (await bodyOf(admin.get(path))).items[0];

  const { villageId, specialtyId } = await make.basics();
  const question = await post('/questions', { about: 'student', type: 'yesNo', name: 'Owns a canoe' });
  const [student, twin] = await make.students(2, { fullName: 'Awa Ba', answers: { [question.id]: true } });
  const teacher = await make.teacher({ specialtyIds: [specialtyId], qualifications: ['BTS'] });
  const project = await post('/projects', { name: 'River fund', startDate: day(-99) });
  const course = await make.course({
    projectId: project.id,
    students: [student],
    leadTeacherId: teacher.id,
    kind: 'awareness',
    endDate: day(-1),
  });
  await make.session(course, day(-1), [student], ['present']);
  await bodyOf(
    admin.put(`/courses/${course.id}/evaluations/${teacher.id}`, { score: 4 }).set('Idempotency-Key', 'rated'),
  );
  await bodyOf(admin.put('/settings', { publicUrl: 'https://sanara.example.org' }));
  await upload(`/students/${student.id}/documents/undertaking`, '%PDF-1.4\n%%EOF', 'signed.pdf');
  const attachment = await bodyOf(attachToCourse(admin, course, { kind: 'signedSheet', sessionDate: day(-1) }));
  const [{ code }] = (await post(`/courses/${course.id}/certificates`)).items;
  const item = await post('/items', { name: 'Net' });
  const taken = { studentId: student.id, courseId: course.id };
  const handOver = () => post('/handovers', { ...taken, itemId: item.id, quantity: 1, handedOn: day(-1) });
  await handOver();

  const records = {
    items: item,
    handovers: await handOver(),
    'follow-ups': await post('/follow-ups', { ...taken, visitDate: day(0), outcome: 'interviewed', applying: true }),
    students: student,
    duplicates: student,
    uploads: { id: crypto.randomUUID() },
    teachers: teacher,
    courses: course,
    projects: project,
    questions: question,
    'data-keys': await post('/data-keys', { name: 'Ministry' }),
    indicators: await post('/indicators', { projectId: project.id, name: 'Reached', figure: 'people' }),
    users: sessions.viewer.user,
    regions: await firstOf('/regions'),
    specialties: await firstOf('/specialties'),
    devices: (await bodyOf(admin.get('/devices'))).items.find(({ userId }) => userId === sessions.viewer.user.id),
    cooperatives: await post('/cooperatives', { name: 'Takku', villageId }),
    subjects: await post('/subjects', { name: 'Knots', specialtyId }),
    imports: await upload(
      '/imports/students',
      'Name,Gender,Birth date,Village,Specialty\nOumar Sy,M,1990,Breun,Net mending',
      'list.csv',
    ),
    reports: await post('/reports/kept', { from: day(-9), to: day(0) }),
  };
  const others = {
    studentId: student.id,
    otherId: twin.id,
    teacherId: teacher.id,
    attachmentId: attachment.id,
    kind: 'undertaking',
    code,
    key: 'rated',
    line: 'rolls',
  };
  const addressOf = (path) => path.replace(/:(\w+)/g, (_, name) => others[name] ?? records[path.split('/')[1]].id);
  return { records, addressOf };
};
