import { api } from '../services/api/client';
import { newId } from '../services/ids';
import { readFromServer, saveOnServer } from '../services/offline/direct.js';
import { queryClient } from './queryClient';

// Each of these rejects with a Refusal: `code`, `status`, and perhaps `values`, `fieldCodes`, `current` and `rows`.

export const read = (route, params = {}) => readFromServer(api, route, params);

/** Brings what has changed on the server. It never rejects. */
export const refresh = () => queryClient.invalidateQueries();

/**
 * Saves `[kind, input]` pairs of common/writes in order, and resolves to an `{ id, queued }` for each.
 * An edit carries the `updatedAt` that its form was opened with.
 * A refusal with `held` means that what was typed now waits under Needs review.
 * One with `rows` means that the sheet's other rows were saved.
 */
export const saveAll = async (writes) => {
  const results = [];
  try {
    for (const [kind, given] of writes) {
      const input = kind === 'createStudent' ? { ...given, id: given.id ?? newId() } : given;
      await saveOnServer(api, newId, kind, input);
      results.push({ id: input.id, queued: false });
    }
  } finally {
    await refresh();
  }
  return results;
};

export const save = async (kind, input) => (await saveAll([[kind, input]]))[0];

/** Any other write. It needs a connection, and resolves to the reply's body once reads show its effect. */
export const send = async (method, url, data, options) => {
  const headers = { 'Idempotency-Key': newId(), ...options?.headers };
  const reply = await api.request({ ...options, method, url, data, headers });
  await refresh();
  return reply.data;
};

/** For a new student whom later writes of the same `saveAll` must name. */
export { newId };
