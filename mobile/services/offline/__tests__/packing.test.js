import { inventRegister } from '../../../../bench/support/inventRegister.js';
import { loadRegister } from '../../../../bench/support/loadRegister.js';
import { amend, bodyOf, expectSameAsServer, fieldPerTest } from './support/field.js';
import { createPhone } from './support/phone.js';

const field = fieldPerTest();
let register;

const addVillage = (id, like) =>
  bodyOf(field.admin.post('/regions', { id, name: id, level: 'village', parentId: like.parentId }));
const villageOf = (student) => register.regions.find(({ id }) => id === student.villageId);
const startingLike = ({ id }) => `${id.slice(0, 8)}-0000-4000-8000-000000000000`;

beforeEach(async () => {
  register = { ...inventRegister(300, 1, 200), attendance: [] };
  await loadRegister(field.site, register);
});

test('the app of this release gets large batches in under two thirds of the bytes, and any other caller plain rows', async () => {
  const { client } = await createPhone(field.url).start(await field.signIn());
  const studentsIn = ({ batches }) => batches.find(({ table }) => table === 'students');
  const packed = studentsIn((await client.get('/changes', { params: {} })).data);
  const plain = studentsIn(await bodyOf(field.viewer.get('/changes')));

  expect(plain.rows).toHaveLength(302);
  expect(JSON.stringify(packed).length).toBeLessThan((JSON.stringify(plain).length * 2) / 3);
});

test('packed pages give the server’s rows, though villages start alike, and change or go between two pages', async () => {
  const [first, second, third] = register.students.map(villageOf);
  await addVillage(startingLike(first), first);
  const doomed = await addVillage(startingLike(second), second);

  const phone = await createPhone(field.url).start(await field.signIn());
  phone.pageSize = 60;
  phone.network = async () => {
    if (phone.requests.length === 2) await amend(field, `/regions/${third.id}`, { name: 'Renamed' });
    if (phone.requests.length === 5) await bodyOf(field.admin.delete(`/regions/${doomed.id}`));
    return 'up';
  };
  await phone.sync();
  expect(phone.requests.filter(({ params }) => !params.cursor)).toHaveLength(1);
  await expectSameAsServer(field, phone);
});

test('a copy that lacks a village which the server counts on is downloaded again', async () => {
  const phone = await field.phone();
  const { id: villageId } = villageOf(register.students[0]);
  phone.database.prepare('delete from regions where id = ?').run(villageId);
  await field.make.students(50, { villageId });
  await phone.sync();
  await expectSameAsServer(field, phone);
});
