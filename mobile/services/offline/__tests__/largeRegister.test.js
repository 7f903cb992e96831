import { backendPerTest } from '../../../../backend/__tests__/support/backend.js';
import { clientWith } from '../../../../backend/__tests__/support/twoStates.js';
import { startSignIn } from '../../../../backend/services/accounts/signIns.js';
import { RECORDS } from '../../../../common/records/index.js';
import { crowdRegister } from './support/crowdedRegister.js';
import { expectSameAsServer } from './support/field.js';
import { createPhone } from './support/phone.js';

const api = backendPerTest();

test('with hundreds of odd rows in every table, devices equal the server after a download and after a catch-up', async () => {
  const phoneOf = async ({ user }, pageSize) =>
    Object.assign(await createPhone(api.url).start(await startSignIn(api.site, user)), { pageSize });
  const whole = await phoneOf(api.sessions.clerk);
  const { states, shake } = await crowdRegister(api.site, whole.database, 180);
  const local = await clientWith(api, { regionIds: [states[0].id] });
  // Pages of 60 end with their tables. Those of 97 split a table into packed and plain batches.
  const phones = [whole, await phoneOf(api.sessions.clerk, 60), await phoneOf(local, 97)];

  for (const change of [null, shake]) {
    await change?.();
    for (const phone of phones) await phone.sync().then(() => expectSameAsServer(api, phone));
  }
  expect(Object.keys(RECORDS).filter((table) => whole.rows(table).length < 50)).toEqual([]);
  // A device that finds its copy wrong starts again, which would hide the fault.
  for (const { requests } of phones) expect(requests.filter(({ params }) => !params.cursor)).toHaveLength(1);
});
