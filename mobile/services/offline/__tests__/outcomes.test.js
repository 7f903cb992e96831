import { makeTwoStates } from '../../../../backend/__tests__/support/twoStates.js';
import { endedCourse } from '../../../../dev/endedCourse.js';
import { amend, bodyOf, day, deleteStudent, expectSameAsServer, fieldPerTest, mergeInto } from './support/field.js';
import { createPhone } from './support/phone.js';

const field = fieldPerTest();

const DAY = 86_400_000;

const atOffice = async (url) => (await bodyOf(field.admin.get(url))).items;
const takenBy = ({ id }) => ({ studentId: id, courseId: field.course.id });
const visitTo = (student) => ({ ...takenBy(student), visitDate: day(), outcome: 'interviewed', applying: true });

test('two phones hand one student the same item with no signal: both are kept, and both phones are told', async () => {
  const { id: itemId } = await bodyOf(field.admin.post('/items', { name: 'Net' }));
  const phones = [await field.phone('down'), await field.phone('down')];
  for (const phone of phones) await phone.save('createHandover', { ...takenBy(field.awa), itemId, handedOn: day() });
  for (const phone of [...phones, ...phones]) await phone.reconnect();

  for (const phone of phones) {
    await expectSameAsServer(field, phone);
    expect((await phone.read('/double-handovers', {})).items).toMatchObject([{ itemId, handovers: [{}, {}] }]);
  }
});

test('a visit made and corrected twice offline follows its student into a merge', async () => {
  const { awa: kept, binta: other } = field;
  const phone = await field.phone('down');
  const { id } = await phone.save('createFollowUp', visitTo(other));
  for (const change of [{ outcome: 'refused' }, { note: 'Busy' }]) {
    const seen = await phone.read('/follow-ups/:id', { id });
    await phone.save('updateFollowUp', { id, updatedAt: seen.updatedAt, seen, ...change });
  }
  await mergeInto(field, kept, other);
  await phone.reconnect();

  expect(phone.reasons()).toEqual([]);
  expect(await atOffice('/follow-ups')).toMatchObject([{ studentId: kept.id, applying: null, note: 'Busy' }]);
  await expectSameAsServer(field, phone);
});

test('a visit to someone since taken off the course waits, and goes once they are enrolled again', async () => {
  const student = field.awa;
  const phone = await field.phone('down');
  await phone.save('createFollowUp', visitTo(student));
  await bodyOf(field.admin.delete(`/courses/${field.course.id}/enrollments/${student.id}`));
  await phone.reconnect();
  expect(phone.reasons()).toEqual(['createFollowUp: not_enrolled']);

  await phone.choose('remedy');
  await phone.sync();
  expect(await atOffice('/follow-ups')).toHaveLength(1);
});

test('a limited clerk visits a villager of theirs who completed a course elsewhere', async () => {
  const { here, local } = await makeTwoStates(field);
  const course = await endedCourse(field.make, { Coumba: 'ppp', Dado: 'ppa', Outsider: 'ppp' }, { plannedSessions: 4 });
  const [coumba, dado] = course.students;
  for (const { id } of [coumba, dado]) await amend(field, `/students/${id}`, here.at);
  await bodyOf(field.admin.put('/settings', { followUpEnabled: true, followUpDays: 1, completionPercent: 60 }));
  const phone = await createPhone(field.url).start({ ...field.sessions.clerk, ...local });
  await phone.sync();
  phone.network = 'down';

  const { items } = await bodyOf(local.get('/due-visits'));
  expect(items).toMatchObject([{ fullName: 'Coumba' }]);
  expect((await phone.read('/due-visits', {})).items).toEqual(items);
  const { id } = await phone.save('createFollowUp', { ...visitTo(coumba), courseId: course.id });
  expect((await phone.read('/due-visits', {})).items).toEqual([]);
  await phone.reconnect();
  await expectSameAsServer(field, phone);

  const { id: itemId } = await bodyOf(field.admin.post('/items', { name: 'Net' }));
  await local.post('/handovers', { studentId: coumba.id, courseId: course.id, itemId, handedOn: day() }).expect(400);
  await local.delete(`/follow-ups/${id}`).expect(204);
});

test('a backup brings back visits and handovers', async () => {
  const { id: itemId } = await bodyOf(field.admin.post('/items', { name: 'Net' }));
  const handover = await bodyOf(field.admin.post('/handovers', { ...takenBy(field.awa), itemId, handedOn: day() }));
  const visit = await bodyOf(field.admin.post('/follow-ups', { ...visitTo(field.awa), note: 'Has a boat' }));
  const restore = await field.backUp();
  for (const path of [`/students/${field.awa.id}`, `/items/${itemId}`]) await field.admin.delete(path).expect(204);
  await restore();
  const phone = await field.phone();
  expect((await phone.read('/follow-ups', {})).items).toEqual([visit]);
  expect((await phone.read('/handovers', {})).items).toEqual([handover]);
});

test('a queued deletion of a student waits if they have been visited since', async () => {
  const phone = await field.phone('down');
  await deleteStudent(phone, field.awa);
  await bodyOf(field.admin.post('/follow-ups', visitTo(field.awa)));
  await phone.reconnect();
  expect(phone.held).toMatchObject([{ refusal: { attached: { followUps: 1 } } }]);
});

test('a visit’s date is asked about once, even if its user gives another day than the likelier', async () => {
  const phone = await field.phone('down');
  phone.clockError = -2 * DAY;
  await phone.save('createFollowUp', { ...visitTo(field.awa), visitDate: day(-2), dateFromClock: true });
  await phone.reconnect();
  await phone.choose('changeDate', day(-1));
  await phone.sync();

  expect(phone.reasons()).toEqual([]);
  expect(await atOffice('/follow-ups')).toMatchObject([{ visitDate: day(-1) }]);
});

test('a visit dated by a wrong clock and then corrected can be given its date, and keeps the correction', async () => {
  const phone = await field.phone('down');
  phone.clockError = -2 * DAY;
  const { id } = await phone.save('createFollowUp', { ...visitTo(field.awa), visitDate: day(-2), dateFromClock: true });
  const seen = await phone.read('/follow-ups/:id', { id });
  await phone.save('updateFollowUp', { id, updatedAt: seen.updatedAt, seen, note: 'Has a boat' });
  await phone.reconnect();
  await phone.choose('changeDate', day());
  await phone.sync();

  expect(phone.reasons()).toEqual([]);
  expect(await atOffice('/follow-ups')).toMatchObject([{ visitDate: day(), note: 'Has a boat' }]);
});
