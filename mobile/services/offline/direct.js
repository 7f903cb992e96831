import { QUEUED_WRITES } from '../../../common/writes/index.js';

/** Reads a route such as `/courses/:id` from the server. The params that the route doesn't name go in the query. */
export const readFromServer = async (client, route, params) => {
  const query = { ...params };
  const url = route.replace(/:(\w+)/g, (_match, name) => {
    delete query[name];
    return encodeURIComponent(params[name]);
  });
  return (await client.get(url, { params: query })).data;
};

/** Saves with no queue. The rows of a sheet that are not at fault are saved before it rejects. */
export const saveOnServer = async (client, newId, kind, input) => {
  try {
    await client.request({ ...QUEUED_WRITES[kind].request(input), headers: { 'Idempotency-Key': newId() } });
  } catch (refusal) {
    const others =
      refusal.rows && input.records.filter((row) => !refusal.rows.some((bad) => bad.studentId === row.studentId));
    if (others?.length > 0) await saveOnServer(client, newId, kind, { ...input, records: others });
    throw refusal;
  }
};
