import { amend, bodyOf, day, editStudent, evaluate, fieldPerTest, takeAttendance } from './support/field.js';

const field = fieldPerTest();

/** A phone whose "present" for Awa lost to the office's "absent". */
const phoneWithHeldMark = async (course = field.course, sessionDate = day()) => {
  const phone = await field.phone('down');
  await takeAttendance(phone, course, { [field.awa.id]: 'present' }, { sessionDate });
  await field.make.session(course, sessionDate, [field.awa], ['absent']);
  await phone.reconnect();
  expect(phone.reasons()).toEqual(['saveAttendance: updated_elsewhere']);
  return phone;
};

test.each(['up', 'down'])('marking a student again retires their held mark, with the network %s', async (network) => {
  const phone = Object.assign(await phoneWithHeldMark(), { network });
  await takeAttendance(phone, field.course, { [field.awa.id]: 'excused' });
  expect(phone.held).toEqual([]);

  await phone.reconnect();
  expect(await field.marks()).toEqual({ [field.awa.id]: 'excused' });
});

test('a held mark outlives an unmarked row, and marks of another student or day', async () => {
  const { awa, binta, course } = field;
  const phone = await phoneWithHeldMark();
  await takeAttendance(phone, course, { [awa.id]: null, [binta.id]: 'present' });
  await takeAttendance(phone, course, { [awa.id]: 'excused' }, { sessionDate: day(-1) });
  expect(phone.held).toHaveLength(1);
});

test('a held mark outlives a newer one that is refused and stays in its form', async () => {
  const finished = await field.make.course({ students: [field.awa], endDate: day(-1) });
  const phone = await phoneWithHeldMark(finished, day(-1));
  await bodyOf(field.admin.post(`/courses/${finished.id}/archive`));

  const marking = takeAttendance(phone, finished, { [field.awa.id]: 'excused' }, { sessionDate: day(-1) });
  await expect(marking).rejects.toMatchObject({ code: 'course_archived', held: false });
  expect(phone.held).toMatchObject([{ input: { records: [{ status: 'present' }] } }]);
});

test('evaluating a teacher again retires the held evaluation', async () => {
  const { course, teacher } = field;
  const phone = await field.phone('down');
  await evaluate(phone, course, { score: 2 });
  await bodyOf(field.admin.put(`/courses/${course.id}/evaluations/${teacher.id}`, { score: 3 }));
  await phone.reconnect();
  expect(phone.held).toHaveLength(1);

  await evaluate(phone, course, { score: 5 });
  expect(phone.held).toEqual([]);
});

describe('a held edit of a student', () => {
  const phoneWithHeldEdit = async (change) => {
    const phone = await field.phone('down');
    await editStudent(phone, field.awa, change);
    await amend(field, `/students/${field.awa.id}`, { nationalId: '77' });
    await phone.reconnect();
    expect(phone.held).toHaveLength(1);
    return Object.assign(phone, { network: 'down' });
  };

  test('is retired once all that it changed has been typed again', async () => {
    const phone = await phoneWithHeldEdit({ phone: '11111111' });
    await editStudent(phone, field.awa, { phone: '22222222' });
    expect(phone.held).toEqual([]);
  });

  test('can still be applied for its other fields, and then undoes nothing newer', async () => {
    const phone = await phoneWithHeldEdit({ fullName: 'Awa Mine', phone: '11111111' });
    await editStudent(phone, field.awa, { phone: '22222222', nationalId: '78' });
    await phone.choose('applyMine');
    await phone.reconnect();

    expect(await bodyOf(field.admin.get(`/students/${field.awa.id}`))).toMatchObject({
      fullName: 'Awa Mine',
      phone: '22222222',
      nationalId: '78',
    });
  });
});

describe('a roll call that waits for its date', () => {
  const phoneWithUndatedRollCall = async () => {
    const phone = Object.assign(await field.phone('down'), { clockError: -2 * 86_400_000 });
    const everyone = { [field.awa.id]: 'present', [field.binta.id]: 'present' };
    await takeAttendance(phone, field.course, everyone, { sessionDate: day(-2), dateFromClock: true });
    await phone.reconnect();
    return phone;
  };

  test.each([
    ['moved to today', 0],
    ['left on its day', -2],
  ])('and is %s leaves the marks made there since', async (_how, days) => {
    const phone = await phoneWithUndatedRollCall();
    await takeAttendance(phone, field.course, { [field.awa.id]: 'excused' }, { sessionDate: day(days) });
    await phone.choose('changeDate', day(days));

    expect(await field.marks(day(days))).toEqual({ [field.awa.id]: 'excused', [field.binta.id]: 'present' });
    expect(phone.held).toEqual([]);
  });

  test('loses nothing to marks made for the day that it wrongly bears', async () => {
    const phone = await phoneWithUndatedRollCall();
    await takeAttendance(phone, field.course, { [field.awa.id]: 'excused' }, { sessionDate: day(-2) });
    await phone.choose('changeDate', day());
    expect(await field.marks()).toEqual({ [field.awa.id]: 'present', [field.binta.id]: 'present' });
  });
});
