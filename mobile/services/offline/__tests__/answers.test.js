import { addQuestions } from '../../../../backend/__tests__/support/askedRegister.js';
import { amend, bodyOf, deleteStudent, editStudent, expectSameAsServer, fieldPerTest } from './support/field.js';
import { createPhone } from './support/phone.js';

const field = fieldPerTest();
let livelihood, disability, household, boat;

beforeEach(async () => ({ livelihood, disability, household, boat } = await addQuestions(field.admin)));

const awaAtOffice = () => bodyOf(field.admin.get(`/students/${field.awa.id}`));

test('two clerks’ answers to different questions both stand, with nothing to review', async () => {
  const [first, second] = [await field.phone('down'), await field.phone('down')];
  await editStudent(first, field.awa, { answers: { [household.id]: 5 } });
  await editStudent(first, field.awa, { answers: { [household.id]: 6, [boat.id]: 'Jaam' } });
  await editStudent(second, field.awa, { phone: '22000001', answers: { [disability.id]: false } });
  for (const phone of [second, first, second]) await phone.reconnect();

  const { phone, answers } = await awaAtOffice();
  expect([phone, answers]).toEqual(['22000001', { [household.id]: 6, [boat.id]: 'Jaam', [disability.id]: false }]);
  expect([...first.held, ...second.held]).toEqual([]);
  await expectSameAsServer(field, second);
});

test('two answers to one question go to review, where applying mine leaves the other clerk’s other answers', async () => {
  const [first, second] = [await field.phone('down'), await field.phone('down')];
  await editStudent(first, field.awa, { answers: { [livelihood.id]: 'trade', [household.id]: 5 } });
  await editStudent(second, field.awa, { answers: { [livelihood.id]: 'fishing', [boat.id]: 'Jaam' } });
  for (const phone of [first, second]) await phone.reconnect();

  const [{ rows }] = second.cases();
  expect(rows.map((row) => row.field)).toEqual([`answers.${livelihood.id}`, `answers.${boat.id}`]);
  await editStudent(second, field.awa, { answers: { [boat.id]: 'Salam' } });
  await second.choose('applyMine');
  await second.sync();
  expect((await awaAtOffice()).answers).toEqual({ [livelihood.id]: 'fishing', [household.id]: 5, [boat.id]: 'Salam' });
});

test('a deletion waits when the student has been given an answer since', async () => {
  const phone = await field.phone('down');
  await deleteStudent(phone, field.awa);
  await amend(field, `/students/${field.awa.id}`, { answers: { [household.id]: 5 } });
  await phone.reconnect();
  expect(phone.cases()).toMatchObject([{ situation: 'edited_before_deletion' }]);
});

test('a registration that turns out to be a known person gives them the answers that they lack', async () => {
  const phone = await field.phone('down');
  const answers = { [household.id]: 9, [disability.id]: false, [boat.id]: 'Jaam' };
  await phone.save('createStudent', await field.make.studentFields({ nationalId: '77', answers }));
  await amend(field, `/students/${field.awa.id}`, { nationalId: '77', answers: { [household.id]: 5 } });
  await phone.reconnect();
  await phone.choose('sameRecord', await phone.read('/students/:id', { id: field.awa.id }));
  await phone.sync();
  expect((await awaAtOffice()).answers).toEqual({ ...answers, [household.id]: 5 });
  await expectSameAsServer(field, phone);
});

test('an answer to a question that was deleted meanwhile is kept, and every phone gets the question back', async () => {
  const phones = [await field.phone('down'), await field.phone(), await field.phone()];
  await editStudent(phones[0], field.awa, { answers: { [boat.id]: 'Jaam' } });
  await field.admin.delete(`/questions/${boat.id}`).expect(204);
  await phones[1].sync();
  for (const phone of phones) {
    await phone.reconnect();
    await expectSameAsServer(field, phone);
  }
  expect((await awaAtOffice()).answers).toEqual({ [boat.id]: 'Jaam' });
});

test('a backup brings back the questions and their answers', async () => {
  const { answers } = await amend(field, `/students/${field.awa.id}`, {
    answers: { [livelihood.id]: 'trade', [household.id]: 2.5 },
  });
  const restore = await field.backUp();
  await field.admin.delete(`/students/${field.awa.id}`).expect(204);
  await field.admin.delete(`/questions/${livelihood.id}`).expect(204);
  await restore();
  const phone = await field.phone();
  expect((await phone.read('/students', { answer: `${livelihood.id}:trade` })).items).toMatchObject([{ answers }]);
});

test('a viewer’s device holds no sensitive answer, and gives up those that become so', async () => {
  await amend(field, `/students/${field.awa.id}`, { answers: { [disability.id]: true, [boat.id]: 'Jaam Rek' } });
  const phone = await createPhone(field.url).start(await field.signIn('viewer'));
  const heldAfterSync = async () => {
    await phone.sync();
    return phone.rows('students').find(({ id }) => id === field.awa.id).answers;
  };
  expect(JSON.parse(await heldAfterSync())).toEqual({ [boat.id]: 'Jaam Rek' });
  await amend(field, `/questions/${boat.id}`, { sensitive: true });
  expect(await heldAfterSync()).toBeNull();
  await amend(field, `/questions/${disability.id}`, { sensitive: false });
  expect(JSON.parse(await heldAfterSync())).toEqual({ [disability.id]: true });
});
