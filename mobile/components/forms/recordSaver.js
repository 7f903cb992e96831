import { read, refresh } from '../../stores/register';

/** Gives the function that saves an edit of `useSave`: the changes to a stored record, or the whole of a new one. */
export const recordSaver =
  (route, { create, update }) =>
  async ({ id, values, changes, seen, updatedAt }) => {
    if (updatedAt) return update({ ...changes, id, updatedAt }, seen);
    try {
      return await create({ ...values, id });
    } catch (error) {
      if (error.code !== 'id_taken') throw error;
      // Outside the queue, a lost reply looks like a failure. The second try finds the record of the first.
      await refresh();
      const stored = await read(route, { id });
      return update({ ...values, id, updatedAt: stored.updatedAt }, stored);
    }
  };
