import { readFileSync, writeFileSync } from 'node:fs';
import { TEST_PASSWORD } from '../../../../dev/logins.js';
import { ownerOf } from '../engine.js';
import { expectSameAsServer, fieldPerTest, openStudent, takeAttendance } from './support/field.js';
import { createLockedPhone } from './support/lockedPhone.js';

const field = fieldPerTest();
const PLAIN = 'sanara.db';

/** A plain database with an administrator's change and draft, and then the copy and two changes of a clerk. */
const sharedDevice = async () => {
  const device = await createLockedPhone();
  const work = async (role, student, fullName) => {
    const phone = await device.open(field, await field.signIn(role), null);
    await phone.sync();
    phone.network = 'down';
    await (
      await openStudent(phone, student)
    )({ fullName });
    await phone.keepDraft('student:new', { fullName: `Half typed by ${role}` });
    return phone;
  };
  await field.make.student({ fullName: 'Coumba Diop' });
  await work('admin', field.binta, 'Binta Bâ');
  const clerk = await work('clerk', field.awa, 'Awa Sow');
  await takeAttendance(clerk, field.course, { [field.awa.id]: 'present' });
  return { device: device.restart(), session: clerk.session, unsent: clerk.unsent };
};

test('converting keeps the copy and the work, and another user’s work waits whole for its owner', async () => {
  const { device, unsent } = await sharedDevice();
  const clerk = await device.signIn(field);
  expect(clerk.unsent).toEqual(unsent);
  expect((await clerk.read('/students', {})).items.map(({ fullName }) => fullName)).toContain('Awa Sow');
  expect(await clerk.loadDraft('student:new')).toEqual({ fullName: 'Half typed by clerk' });
  expect(clerk.requests).toEqual([]);
  const isLeft = (text) => device.textOf(PLAIN).includes(text);
  expect(['Awa S', 'Coumba', 'by clerk', 'Binta Bâ'].filter(isLeft)).toEqual(['Binta Bâ']);
  await clerk.sync();
  await expectSameAsServer(field, clerk);

  const admin = await device.signIn(field, { role: 'admin' });
  expect(await admin.loadDraft('student:new')).toEqual({ fullName: 'Half typed by admin' });
  await admin.sync();
  await expectSameAsServer(field, admin);
  expect(await field.names()).toEqual(['Awa Sow', 'Binta Bâ', 'Coumba Diop']);
  expect(device.fileNames()).not.toContain(PLAIN);
  expect(device.faults).toEqual([]);
});

test('a kill at any step of the conversion loses nothing and repeats nothing', async () => {
  const { device: original, session, unsent } = await sharedDevice();
  const secrets = { owner: ownerOf(session), password: TEST_PASSWORD, deviceKeys: session.deviceKeys };
  const stepsOf = async (device, stepsToLive) => {
    device.stepsToLive = stepsToLive;
    await device.keyring.signIn(secrets).then(device.databases.open).catch(String);
    return stepsToLive - device.stepsToLive;
  };
  const copyOfOriginal = async () => {
    const device = await createLockedPhone();
    writeFileSync(device.pathOf(PLAIN), readFileSync(original.pathOf(PLAIN)));
    return device;
  };
  const toMakeEmpty = await stepsOf(await createLockedPhone(), 10_000);
  const toConvert = await stepsOf(await copyOfOriginal(), 10_000);
  expect(toConvert).toBeGreaterThan(toMakeEmpty + 40);

  for (let steps = 0; steps < toConvert; steps += steps < toMakeEmpty - 20 ? 20 : 1) {
    const device = await copyOfOriginal();
    await stepsOf(device, steps);
    const phone = await device.restart().open(field, session, await device.keyring.signIn(secrets));
    const left = ['Awa S', 'Coumba', 'Binta Bâ'].filter((text) => device.textOf(PLAIN).includes(text));
    const outcome = { unsent: phone.unsent, isComplete: phone.copy.isComplete, left, faults: device.faults };
    expect({ steps, ...outcome }).toEqual({ steps, unsent, isComplete: true, left: ['Binta Bâ'], faults: [] });
    device.restart();
  }
}, 120_000);
