import {
  admitWalkIn,
  amend,
  bodyOf,
  day,
  deleteStudent,
  editStudent,
  expectSameAsServer,
  fieldPerTest,
  mergeInto,
  openRollCall,
  takeAttendance,
} from './support/field.js';

const DAY = 86_400_000;
const field = fieldPerTest();

const changeClerk = (change) =>
  field.site.db.updateTable('users').set(change).where('id', '=', field.sessions.clerk.user.id).execute();

test('its course is archived: only that roll call waits, and it goes when the course is unarchived', async () => {
  const { awa, admin } = field;
  const finished = await field.make.course({ students: [awa], endDate: day(-1) });
  const phone = await field.phone('down');
  await takeAttendance(phone, finished, { [awa.id]: 'present' }, { sessionDate: day(-1) });
  await takeAttendance(phone, field.course, { [awa.id]: 'excused' });
  await bodyOf(admin.post(`/courses/${finished.id}/archive`));
  await phone.reconnect();

  expect(phone.reasons()).toEqual(['saveAttendance: course_archived']);
  expect(await field.marks()).toEqual({ [awa.id]: 'excused' });

  await bodyOf(admin.post(`/courses/${finished.id}/unarchive`));
  await phone.sync();
  expect(await field.marks(day(-1), finished)).toEqual({ [awa.id]: 'present' });
});

test('its course is archived: a refused roll call that corrects a waiting one stays under review with it', async () => {
  const { awa, binta } = field;
  const finished = await field.make.course({ students: [awa, binta], endDate: day(-1) });
  const phone = await field.phone('serverError');
  const mark = (statuses) => takeAttendance(phone, finished, statuses, { sessionDate: day(-1) });
  await mark({ [awa.id]: 'present' });
  await bodyOf(field.admin.post(`/courses/${finished.id}/archive`));
  await mark({ [awa.id]: 'excused', [binta.id]: 'absent' });
  await phone.reconnect();

  expect(phone.cases()).toHaveLength(1);
  expect(phone.held.flatMap(({ input }) => input.records)).toMatchObject([{ status: 'excused' }, { status: 'absent' }]);
});

test('a village is deleted: its walk-in waits as one case, and choosing another village sends all of it', async () => {
  const { village } = await field.make.place();
  const phone = await field.phone('down');
  const id = await admitWalkIn(phone, field.course, await field.make.studentFields({ villageId: village.id }));
  await editStudent(phone, { id }, { fullName: 'Coumba Dia' });
  await bodyOf(field.admin.delete(`/regions/${village.id}`));
  await phone.reconnect();

  const cases = phone.cases();
  expect(cases).toMatchObject([{ cause: { refusal: { code: 'missing_regions' } }, writes: [{}, {}, {}] }]);

  await phone.choose('edit', { villageId: field.awa.villageId });
  expect(await field.names()).toContain('Coumba Dia');
  expect(await field.marks()).toEqual({ [id]: 'present' });
  expect(phone.held).toEqual([]);
});

test('a student is deleted: only their writes wait, and registering them again sends those', async () => {
  const { awa, binta } = field;
  const phone = await field.phone('down');
  await takeAttendance(phone, field.course, { [awa.id]: 'present', [binta.id]: 'absent' });
  await editStudent(phone, awa, { fullName: 'Awa Sow' });
  await bodyOf(field.admin.delete(`/students/${awa.id}`));
  await phone.reconnect();

  expect(phone.reasons()).toEqual(['saveAttendance: not_enrolled', 'updateStudent: not_found']);
  expect(await field.marks()).toEqual({ [binta.id]: 'absent' });

  await phone.choose('createAgain', {});
  const { id } = phone.rows('students').find(({ fullName }) => fullName === 'Awa Sow');
  expect(await field.names()).toEqual(['Awa Sow', 'Binta Ba']);
  expect(await field.marks()).toEqual({ [id]: 'present', [binta.id]: 'absent' });
});

test('a student is deleted: their marks in every course wait as one case that says so', async () => {
  const { awa } = field;
  const courses = [field.course, await field.make.course({ students: [awa] })];
  const phone = await field.phone('down');
  for (const course of courses) await takeAttendance(phone, course, { [awa.id]: 'present' });
  await bodyOf(field.admin.delete(`/students/${awa.id}`));
  await phone.reconnect();

  expect(phone.cases()).toMatchObject([{ situation: 'students_deleted', writes: [{}, {}] }]);
});

test('a student is edited, then deleted: the deletion that was held for that edit is done', async () => {
  const phone = await field.phone('down');
  await deleteStudent(phone, field.awa);
  await amend(field, `/students/${field.awa.id}`, { fullName: 'Awa Sow' });
  await phone.reconnect();
  expect(phone.reasons()).toEqual(['deleteStudent: updated_elsewhere']);

  await bodyOf(field.admin.delete(`/students/${field.awa.id}`));
  await phone.sync();
  expect(phone.held).toEqual([]);
});

test('a national ID is taken: that student waits, and goes when the ID is freed', async () => {
  const phone = await field.phone('down');
  await phone.save('createStudent', await field.make.studentFields({ fullName: 'Coumba Dia', nationalId: '77' }));
  await phone.save('createStudent', await field.make.studentFields({ fullName: 'Dado Lô' }));
  await amend(field, `/students/${field.awa.id}`, { nationalId: '77' });
  await phone.reconnect();

  expect(phone.reasons()).toEqual(['createStudent: national_id_taken']);
  expect(await field.names()).toEqual(['Awa Sy', 'Binta Ba', 'Dado Lô']);

  await amend(field, `/students/${field.awa.id}`, { nationalId: '78' });
  await phone.sync();
  expect(await field.names()).toContain('Coumba Dia');
});

test('a refused registration that its clerk had since deleted does not come back', async () => {
  const phone = await field.phone('down');
  const { id } = await phone.save('createStudent', await field.make.studentFields({ nationalId: '77' }));
  await deleteStudent(phone, { id });
  await amend(field, `/students/${field.awa.id}`, { nationalId: '77' });
  await phone.reconnect();

  expect(phone.held).toEqual([]);
  await expectSameAsServer(field, phone);
});

test('a student is merged into another: their marks go to the record that was kept', async () => {
  const { awa, binta } = field;
  const phone = await field.phone('down');
  await takeAttendance(phone, field.course, { [awa.id]: 'absent' });
  await mergeInto(field, binta, awa);
  phone.network = ({ method }) => (method === 'get' ? 'up' : 'serverError');
  await expect(phone.sync()).rejects.toMatchObject({ code: 'server_error' });
  expect(await phone.read('/students/:id', binta)).toMatchObject({ absentCount: 1 });

  await takeAttendance(phone, field.course, { [binta.id]: 'present' });
  await phone.reconnect();
  expect(phone.held).toEqual([]);
  expect(await field.marks()).toEqual({ [binta.id]: 'present' });
});

test('a student is merged, then unenrolled: their mark waits for an enrollment, and goes with it', async () => {
  const { awa, binta, course } = field;
  const phone = await field.phone('down');
  await takeAttendance(phone, course, { [awa.id]: 'present' });
  await mergeInto(field, binta, awa);
  await bodyOf(field.admin.delete(`/courses/${course.id}/enrollments/${binta.id}`));
  await phone.reconnect();
  expect(phone.cases()).toMatchObject([{ situation: 'not_enrolled' }]);

  expect(await phone.choose('remedy')).toBe(false);
  expect(await field.marks()).toEqual({ [binta.id]: 'present' });
});

test('its sign-in expires: the queue only pauses until the same user is back', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  await field.site.db
    .updateTable('signIns')
    .set({ lastUsedAt: '2020-01-01T00:00:00.000Z' })
    .where('userId', '=', phone.session.user.id)
    .execute();

  await expect(phone.reconnect()).rejects.toMatchObject({ code: 'signed_out' });
  expect([phone.unsent.length, phone.held.length]).toEqual([1, 0]);

  await phone.start(await field.signIn());
  await phone.sync();
  expect(await field.names()).toContain('Awa Sow');
});

test('its user must change their password: the queue only pauses', async () => {
  const phone = await field.phone('down');
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  await changeClerk({ mustChangePassword: 1 });

  await expect(phone.reconnect()).rejects.toMatchObject({ code: 'password_change_required' });
  expect([phone.unsent.length, phone.held.length]).toEqual([1, 0]);
});

test('its user becomes a viewer: what had landed is known as sent, and the rest goes when they may edit again', async () => {
  const phone = await field.phone('replyLost');
  await editStudent(phone, field.awa, { fullName: 'Awa Sow' });
  await editStudent(phone, field.binta, { fullName: 'Binta Sow' });
  await changeClerk({ role: 'viewer' });
  await phone.reconnect();

  expect(phone.user.role).toBe('viewer');
  expect(phone.held).toMatchObject([{ input: { fullName: 'Binta Sow' }, refusal: { code: 'forbidden' } }]);

  await changeClerk({ role: 'clerk' });
  await phone.sync();
  expect(await field.names()).toEqual(['Awa Sow', 'Binta Sow']);
});

describe('the clock turns out to be wrong', () => {
  const markByClock = (phone, days) =>
    takeAttendance(phone, field.course, { [field.awa.id]: 'present' }, { sessionDate: day(days), dateFromClock: true });

  test.each([-2, 2])(
    'by %i days: a roll call that took its date from it waits for the date to be confirmed',
    async (days) => {
      const phone = await field.phone('down');
      phone.clockError = days * DAY;
      await markByClock(phone, days);
      await takeAttendance(phone, field.course, { [field.binta.id]: 'present' }, { sessionDate: day(-4) });
      await phone.reconnect();

      expect(phone.held).toMatchObject([{ refusal: { code: 'date_unconfirmed', values: { date: day() } } }]);
      expect(await field.marks(day(days))).toEqual({});
      expect(await field.marks(day(-4))).toEqual({ [field.binta.id]: 'present' });

      await phone.choose('changeDate', day());
      expect(await field.marks()).toEqual({ [field.awa.id]: 'present' });
    },
  );

  test('and was put right before the server saw it: the roll call still waits, and can keep its date', async () => {
    const phone = await field.phone('down');
    phone.clockError = -2 * DAY;
    await markByClock(phone, -2);
    phone.clockError = 0;
    await phone.reconnect();
    expect(phone.reasons()).toEqual(['saveAttendance: date_unconfirmed']);

    await phone.choose('changeDate', day(-2));
    expect(await field.marks(day(-2))).toEqual({ [field.awa.id]: 'present' });
  });

  describe('while the roll call is open', () => {
    const openByClock = (phone) => {
      const dateFromClock = { at: phone.link.now(), offset: phone.link.offset, syncedAt: phone.copy.syncedAt };
      return openRollCall(phone, field.course, { sessionDate: dateFromClock.at.slice(0, 10), dateFromClock });
    };

    test.each([
      ['the server tells the time', -2 * DAY],
      ['the phone sets its own clock', 0],
    ])('%s: it waits for its date all the same', async (_how, errorLeft) => {
      const phone = await field.phone('down');
      phone.clockError = -2 * DAY;
      const save = await openByClock(phone);
      phone.clockError = errorLeft;
      await phone.reconnect();

      await expect(save({ [field.awa.id]: 'present' })).rejects.toMatchObject({ code: 'date_unconfirmed', held: true });
      expect(phone.cases()).toMatchObject([{ date: { saved: day(-2), likelier: day() } }]);
      expect(await field.marks(day(-2))).toEqual({});
    });

    test('only time passes: a draft that is saved two days later keeps its date', async () => {
      const phone = await field.phone();
      const at = `${day(-2)}T12:00:00.000Z`;
      const draft = { sessionDate: day(-2), dateFromClock: { at, offset: 0, syncedAt: at } };
      await takeAttendance(phone, field.course, { [field.awa.id]: 'present' }, draft);
      expect(await field.marks(day(-2))).toEqual({ [field.awa.id]: 'present' });
    });
  });

  test('by an amount that was known: the time is corrected, after a restart too, and nothing waits', async () => {
    const phone = await field.phone();
    phone.clockError = 2 * DAY;
    await phone.sync();
    phone.network = 'down';
    await phone.start();
    expect(phone.link.now().slice(0, 10)).toBe(day());

    await markByClock(phone, 0);
    await phone.reconnect();
    expect(await field.marks()).toEqual({ [field.awa.id]: 'present' });
  });
});
