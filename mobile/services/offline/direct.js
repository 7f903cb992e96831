import { COPIED_TABLES } from '../../../common/schema/tables.js';
import { QUEUED_WRITES, requestFor } from '../../../common/writes/index.js';
import { readFromServer } from './copy/reads.js';
import { createSender } from './queue/sender.js';
import { withNewIds } from './queue/writeKinds.js';

const nothing = async () => {};

/** The register with no local database: every read and save goes straight to the server. */
export const createDirectRegister = ({ client, newId, onChange, onUser }) => {
  const send = createSender(client.request, newId);
  let unfinished = null;

  const saveOne = async ({ kind, input }) => {
    try {
      await send(requestFor(QUEUED_WRITES[kind], input));
    } catch (refusal) {
      const atFault = new Set(refusal.rows?.map((row) => row.studentId));
      const others = refusal.rows ? input.records.filter((row) => !atFault.has(row.studentId)) : [];
      if (others.length > 0) await saveOne({ kind, input: { ...input, records: others } });
      throw refusal;
    }
  };

  return {
    read: (route, params) => readFromServer(client.request, route, params),

    async saveAll(given) {
      // A second try goes on where the first stopped, with the same ids, so that nobody is registered twice.
      const signature = JSON.stringify(given);
      if (unfinished?.signature !== signature) unfinished = { signature, writes: withNewIds(given, newId), done: 0 };
      const batch = unfinished;
      try {
        for (; batch.done < batch.writes.length; batch.done++) await saveOne(batch.writes[batch.done]);
      } catch (refusal) {
        if (refusal.status !== 0) await onChange([]);
        throw refusal;
      }
      unfinished = null;
      await onChange([]);
      return batch.writes.map(({ input }) => ({ id: input.id, queued: false }));
    },

    async send(config) {
      const body = await send(config);
      await onChange(Object.keys(COPIED_TABLES));
      return body;
    },

    sync: async () => onUser((await client.get('/auth/me')).data),
    loadDraft: nothing,
    keepDraft: nothing,
    dropDraft: nothing,
  };
};
