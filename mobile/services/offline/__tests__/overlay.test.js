import {
  amend,
  bodyOf,
  day,
  deleteSession,
  deleteStudent,
  fieldPerTest,
  rollOf,
  takeAttendance,
  unenroll,
} from './support/field.js';
import { expectQueueShown } from './support/overlay.js';

const field = fieldPerTest();

const pullWithoutSending = async (phone) => {
  phone.network = ({ url }) => (url === '/writes' ? 'busy' : 'up');
  await expect(phone.sync()).rejects.toMatchObject({ status: 429 });
  await expectQueueShown(phone);
};

const marksOn = (phone) => phone.rows('attendance').map(({ studentId, status }) => [studentId, status]);

test('a pull that archives a course puts back the student whom a queued write took off its roll', async () => {
  const course = await field.make.course({ students: [field.awa], endDate: day(-1) });
  const phone = await field.phone('down');
  await unenroll(phone, course, field.awa);
  await bodyOf(field.admin.post(`/courses/${course.id}/archive`));
  await pullWithoutSending(phone);
  expect(await rollOf(phone, course)).toMatchObject([{ studentId: field.awa.id }]);
});

test('a queued mark shows again once a pull has put its student back on the roll', async () => {
  const { admin, awa, binta, course } = field;
  const phone = await field.phone('down');
  await takeAttendance(phone, course, { [awa.id]: 'present', [binta.id]: 'excused' });
  await bodyOf(admin.delete(`/courses/${course.id}/enrollments/${binta.id}`));
  await pullWithoutSending(phone);
  await bodyOf(admin.post(`/courses/${course.id}/enrollments`, { studentIds: [binta.id] }));
  await pullWithoutSending(phone);
  expect(marksOn(phone)).toContainEqual([binta.id, 'excused']);
});

test('a queued deletion hides the rows that a pull adds to its record', async () => {
  const phone = await field.phone('down');
  await deleteStudent(phone, field.awa);
  await field.make.course({ students: [field.awa] });
  await pullWithoutSending(phone);
  expect(phone.rows('enrollments')).toMatchObject([{ studentId: field.binta.id }]);
});

test.each([
  ['saved the same mark twice', (phone) => takeAttendance(phone, field.course, { [field.awa.id]: 'present' }), 'awa'],
  ['deleted the session', (phone) => deleteSession(phone, field.course), 'binta'],
])('the last mark of a clerk who had %s still shows after a pull', async (_what, between, marked) => {
  const { awa, course, teacher, [marked]: student } = field;
  const phone = await field.phone('down');
  await takeAttendance(phone, course, { [awa.id]: 'present' });
  await between(phone);
  await takeAttendance(phone, course, { [student.id]: 'excused' });
  await amend(field, `/teachers/${teacher.id}`, { name: 'Oumar Kane' });
  await pullWithoutSending(phone);
  expect(marksOn(phone)).toEqual([[student.id, 'excused']]);
});
