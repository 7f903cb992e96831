import { countRows } from '../../../common/queries/rows.js';
import { countSilentDevices } from '../accounts/devices.js';
import { isKeyHeld } from '../backups/recoveryKey.js';
import { countPairs } from '../duplicates/pairList.js';

const countProposed = (db, table) => countRows(db, table, { proposed: 1 });

/** The lines of To do that only an administrator can act on. Each gives its `count`, and whatever else it tells. */
const LINES = {
  recoveryKey: async (site) => ({ count: (await isKeyHeld(site)) ? 0 : 1 }),
  silentDevices: ({ reader }) => countSilentDevices(reader),
  proposals: async ({ reader }) => ({
    count: (await countProposed(reader, 'regions')) + (await countProposed(reader, 'cooperatives')),
  }),
  duplicates: countPairs,
};

/** `isSearching` says that a count may soon be another. */
export const getSiteToDo = async (site) => {
  const lines = [];
  for (const [line, read] of Object.entries(LINES)) lines.push({ line, ...(await read(site)) });
  const items = lines.filter(({ count }) => count > 0).map(({ isSearching, ...item }) => item);
  return { items, total: items.length, isSearching: lines.some(({ isSearching }) => isSearching) };
};
