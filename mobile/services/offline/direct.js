import { RECORDS } from '../../../common/records/index.js';
import { dateIn } from '../../../common/rules/dates.js';
import { readFromServer } from './copy/reads.js';
import { createAttempts, deliver, sendOnce } from './queue/delivery.js';
import { cleanWrite, faultOf, mapParts, partsOf, withNewIds } from './queue/parts.js';

const nothing = async () => {};

/** The register with no local database: every read and save goes straight to the server. */
export const createDirectRegister = ({ client, newId, onChange, onUser }) => {
  const attempt = createAttempts(newId);

  const saveOne = async (write, nextId) => {
    const [{ refusal }] = await deliver(client.request, [{ ...write, key: nextId() }]);
    if (!refusal) return;
    const isAtFault = (part) => faultOf({ ...write, refusal }, part);
    const others = mapParts(write, (part) => (isAtFault(part) ? null : part.row));
    if (others) await saveOne(others, nextId);
    if (!refusal.rows || partsOf(write).some((part) => isAtFault(part) && !part.isBlank)) throw refusal;
  };

  return {
    read: (route, params) => readFromServer(client.request, route, params),

    saveAll: (given) =>
      attempt(given, async (nextId) => {
        const writes = withNewIds(given, nextId);
        try {
          for (const write of writes)
            for (const clean of await cleanWrite(write, { today: dateIn('UTC', Date.now()) }))
              await saveOne(clean, nextId);
        } catch (refusal) {
          if (refusal.status !== 0) await onChange([]);
          throw refusal;
        }
        await onChange([]);
        return writes.map(({ input }) => ({ id: input.id, queued: false }));
      }),

    async send(config) {
      const body = await sendOnce(attempt, client.request, config);
      await onChange(Object.keys(RECORDS));
      return body;
    },

    sync: async () => onUser((await client.get('/auth/me')).data),
    withdrawFile: nothing,
    loadFile: nothing,
    loadDraft: nothing,
    keepDraft: nothing,
    dropDraft: nothing,
  };
};
