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

export const MOVES = {
  moveStudent: (world, { student, number }) => move(world, `/students/${student.id}`, number),
  moveCourse: (world, { course, number }) => move(world, `/courses/${course.id}`, number),
  changeScope: (world, { number }) =>
    tryToAmend(world, `/users/${world.sessions.local.user.id}`, {
      regionIds: world.scopes[number % world.scopes.length],
    }),
};
