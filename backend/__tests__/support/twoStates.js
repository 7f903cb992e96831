import { randomUUID } from 'node:crypto';
import { apiClient } from '../../../dev/apiClient.js';
import { addTestUser } from '../../../dev/standIn.js';

/** Adds a user with this `{ role, regionIds, figuresOnly }`, and gives their client, with its `user` and `token`. */
export const clientWith = async ({ site, url }, access) => {
  const account = { email: `${randomUUID()}@sanara.test`, name: 'Limited user', role: 'clerk', ...access };
  const { token, user } = await addTestUser(site, account);
  return { ...apiClient(url, token), user, token };
};

/** Two states, `here` and `away`, each as its four regions and `at`, which places a record there. `local` works here. */
export const makeTwoStates = async (api) => {
  const [here, away] = [await api.make.place(), await api.make.place()].map((place) => ({
    ...place,
    at: { villageId: place.village.id },
  }));
  return { here, away, local: await clientWith(api, { regionIds: [here.state.id] }) };
};
