import { bodyOf, day, deleteStudent, expectSameAsServer, fieldPerTest, mergeInto } from './support/field.js';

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
