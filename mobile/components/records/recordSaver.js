import { read, refresh } from '../../stores/register';

/** Gives the function that saves a form's record: it updates one that has an `updatedAt`, and creates any other. */
export const recordSaver =
  (route, { create, update }) =>
  async ({ updatedAt, ...record }) => {
    if (updatedAt) return update({ ...record, updatedAt });
    try {
      return await create(record);
    } catch (error) {
      if (error.code !== 'id_taken') throw error;
      // Outside the queue, a lost reply looks like a failure. The second try finds the record of the first.
      await refresh();
      const stored = await read(route, { id: record.id });
      return update({ ...record, updatedAt: stored.updatedAt });
    }
  };
