import { clientWith } from '../../../../../backend/__tests__/support/twoStates.js';

// The simulation's second state, its clerk who is limited to places, and what the office does with them.

export const addAnotherState = async (backend, { stateId, villageId }) => {
  const away = await backend.make.place();
  const scopes = [[stateId], [villageId, away.department.id], [stateId], []];
  backend.sessions.local = await clientWith(backend, { regionIds: scopes[0] });
  return { scopes, villageIds: [villageId, away.village.id] };
};

/** The record may be gone, archived, or still only on a phone. */
const tryToAmend = async ({ admin }, url, change) =>
  admin.put(url, { updatedAt: (await admin.get(url)).body.updatedAt, ...change });

const move = (world, url, number) => tryToAmend(world, url, { villageId: world.villageIds[(number >> 3) % 2] });

/** A phone keeps nothing that it sent about a record that has left its sight, so a restore cannot have that from it. */
export const noteSentOutOfSight = async ({ site, promised, applied }) => {
  const wasSent = ({ record, value }) => applied.some((fact) => fact.record === record && fact.value === value);
  const sent = promised.filter(({ phone }) => phone?.copy.isComplete && phone.copy.places).filter(wasSent);
  for (const table of ['students', 'courses'])
    for (const { id } of await site.db.selectFrom(table).select('id').execute())
      for (const fact of sent.filter(({ about }) => about.includes(id)))
        fact.hasLeftSight ||= !fact.phone.rows(table).some((row) => row.id === id);
};

export const MOVES = {
  moveStudent: (world, { student, number }) => move(world, `/students/${student.id}`, number),
  moveCourse: (world, { course, number }) => move(world, `/courses/${course.id}`, number),
  changeScope: (world, { number }) =>
    tryToAmend(world, `/users/${world.sessions.local.user.id}`, {
      regionIds: world.scopes[number % world.scopes.length],
    }),
};
