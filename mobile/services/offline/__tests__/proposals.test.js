import { bodyOf, changeRecord, day, editStudent, expectSameAsServer, fieldPerTest } from './support/field.js';

const field = fieldPerTest();

const atOffice = (url, params) => bodyOf(field.admin.get(url, params));

/** Adds a village with a cooperative, a student and a course, and edits the last two. */
const reachVillage = async (phone, name, parentId) => {
  const { specialtyId } = field.course;
  parentId ??= (await atOffice(`/regions/${field.course.villageId}`)).parentId;
  const { id: villageId } = await phone.save('proposeVillage', { name, parentId });
  const { id: cooperativeId } = await phone.save('proposeCooperative', { name: 'Takku', villageId });
  const student = await phone.save('createStudent', await field.make.studentFields({ villageId, cooperativeId }));
  const usual = { title: 'Nets', kind: 'training', startDate: day(), endDate: day(), capacity: 30 };
  const course = await phone.save('createCourse', { ...usual, specialtyId, villageId });
  await editStudent(phone, student, { phone: '22334455' });
  await changeRecord(phone, 'updateCourse', course, { capacity: 35 });
  return { villageId, student };
};

const expectSettled = async (...phones) => {
  for (const phone of [...phones, ...phones]) await phone.reconnect();
  for (const phone of phones) {
    expect(phone.reasons()).toEqual([]);
    await expectSameAsServer(field, phone);
  }
};

test('two coordinators add the same village and cooperative with no signal, and the programme ends with one', async () => {
  const [first, second] = [await field.phone('down'), await field.phone('down')];
  const { villageId } = await reachVillage(first, 'Keur Macène');
  await reachVillage(second, 'keur macene');
  await second.start();
  await expectSettled(first, second);

  expect(second.rows('regions').filter(({ proposed }) => proposed)).toMatchObject([{ id: villageId }]);
  expect(second.rows('cooperatives')).toMatchObject([{ villageId }]);
  expect(await atOffice('/students', { regionId: villageId })).toMatchObject({ total: 2 });
  expect((await atOffice('/courses', { regionId: villageId })).items).toMatchObject([
    { capacity: 35 },
    { capacity: 35 },
  ]);
});

test('work queued in a village that the office merges meanwhile follows it', async () => {
  const keptId = field.course.villageId;
  const phone = await field.phone();
  const { villageId, student } = await reachVillage(phone, 'Broun');
  await phone.sync();
  phone.network = 'down';
  const late = await phone.save('createStudent', await field.make.studentFields({ villageId }));
  for (const fullName of ['Fatou Sy', 'Fatou Sow']) await editStudent(phone, student, { fullName });
  await bodyOf(field.admin.post(`/regions/${villageId}/merge`, { intoId: keptId }));
  await expectSettled(phone);

  expect(await atOffice(`/students/${late.id}`)).toMatchObject({ villageId: keptId });
  expect(await atOffice(`/students/${student.id}`)).toMatchObject({ villageId: keptId, fullName: 'Fatou Sow' });
});

test('a village whose municipality was deleted holds its work as one case, until it is given another', async () => {
  const { admin, course } = field;
  const fields = { name: 'Short-lived', level: 'municipality', parentId: course.departmentId };
  const municipality = await bodyOf(admin.post('/regions', fields));
  const phone = await field.phone('down');
  const { student } = await reachVillage(phone, 'Dara', municipality.id);
  await admin.delete(`/regions/${municipality.id}`).expect(204);
  await phone.reconnect();
  expect(phone.cases()).toMatchObject([{ table: 'regions', decisions: ['discard', 'edit'] }]);

  await phone.choose('edit', { parentId: course.municipalityId });
  await expectSettled(phone);
  expect(await atOffice(`/students/${student.id}`)).toMatchObject({
    municipalityId: course.municipalityId,
    phone: '22334455',
  });
});
