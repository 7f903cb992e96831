import { randomUUID } from 'node:crypto';
import { createDirectRegister } from '../direct.js';
import { day, fieldPerTest } from './support/field.js';

const field = fieldPerTest();

const directOn = ({ client }) => createDirectRegister({ client, newId: randomUUID, onChange: () => {} });

test('with no local database, saving again after a lost reply registers one student', async () => {
  const phone = await field.phone('replyLost');
  const [register, writes] = [
    directOn(phone),
    [['createStudent', await field.make.studentFields({ fullName: 'Coumba Dia' })]],
  ];
  await expect(register.saveAll(writes)).rejects.toMatchObject({ code: 'no_connection' });

  phone.network = 'up';
  const [{ id }] = await register.saveAll(writes);
  expect(await register.read('/students', { search: 'Coumba' })).toMatchObject({ items: [{ id }] });
});

test('with no local database, the rows of a roll call that are not at fault are saved', async () => {
  const { awa, binta, course } = field;
  await field.make.session(course, day(), [awa], ['absent']);
  const records = [awa, binta].map(({ id }) => ({ studentId: id, status: 'present' }));
  const saving = directOn(await field.phone()).saveAll([
    ['saveAttendance', { courseId: course.id, sessionDate: day(), records }],
  ]);

  await expect(saving).rejects.toMatchObject({ code: 'updated_elsewhere', rows: [{ studentId: awa.id }] });
  expect(await field.marks()).toEqual({ [awa.id]: 'absent', [binta.id]: 'present' });
});
