import { clientWith } from '../../../../../backend/__tests__/support/twoStates.js';
import { startSignIn } from '../../../../../backend/services/accounts/signIns.js';
import { markDormantCourses } from '../../../../../backend/services/sync/dormantCourses.js';
import { apiClient } from '../../../../../dev/apiClient.js';
import { backUp, day } from './field.js';
import { pick } from './steps.js';
import { unwatched } from './watchedValues.js';
import { amend, mergeInto } from './work.js';

// What the office does in the simulation.

/** Adds a second state, and a clerk who is limited to places. */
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

export const signIn = ({ site, sessions }, role) => startSignIn(site, sessions[role].user);

export const AT_THE_OFFICE = {
  moveStudent: (world, { student, number }) => move(world, `/students/${student.id}`, number),
  moveCourse: (world, { course, number }) => move(world, `/courses/${course.id}`, number),
  changeScope: (world, { number }) =>
    tryToAmend(world, `/users/${world.sessions.local.user.id}`, {
      regionIds: world.scopes[number % world.scopes.length],
    }),
  archive: ({ admin, courses }, { number }) =>
    admin.post(`/courses/${courses[1].id}/${pick(['archive', 'unarchive'], number)}`),
  // As if a year had passed, so that it befalls courses that clerks still work on.
  fallDormant: ({ site }) => markDormantCourses(site, `${day(365)}T00:00:00.000Z`),
  unenroll: ({ admin }, { course, student }) => admin.delete(`/courses/${course.id}/enrollments/${student.id}`),
  addSeats: (world) => amend(world, `/courses/${world.courses[0].id}`, { capacity: ++world.courses[0].capacity }),
  async merge(world, { student, number }) {
    const other = pick(world.students, number >> 4);
    if (!(await world.admin.get(`/duplicates/${student.id}/${other.id}`)).ok) return;
    await unwatched(world, () => mergeInto(world, student, other));
    world.samePeople.push([other.id, student.id]);
  },
  freeStuckRequest: ({ stuck }) => stuck.shift()?.(),
  mergeVillage: ({ admin, courses }) =>
    admin.post(`/regions/${courses.at(-1).villageId}/merge`, { intoId: courses[0].villageId }),
  backUp: (world) =>
    unwatched(world, async () => (world.backup = { restore: await backUp(world), applied: world.applied })),
  async restore(world) {
    await unwatched(world, world.backup.restore);
    world.applied = world.backup.applied;
    world.admin = apiClient(world.url, (await signIn(world, 'admin')).token);
    for (const phone of world.phones) await phone.start(await signIn(world, phone.account));
  },
};
