import { Refusal } from '../../../../common/rules/refusal.js';
import { QUEUED_WRITES, requestFor } from '../../../../common/writes/index.js';
import { factsOf } from './parts.js';

// A reply can be lost after the server has acted. So each write has a key, under which the server keeps its answer,
// and a write is sent again under the same key until it gets a verdict.

const PAUSING_CODES = ['password_change_required', 'other_epoch', 'unreadable_request'];

/** Anything else says nothing about the write. */
export const isVerdict = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && !PAUSING_CODES.includes(code);

export const callFor = ({ kind, input, key, savedAt }) => {
  const { method, url, data, params } = requestFor(QUEUED_WRITES[kind], input);
  return { key, method, path: url, body: data ?? params, savedAt };
};

/** `{ stamp }` for a write that the server took or didn't need, and otherwise `{ refusal }`. */
const answerTo = (write, { status, body, stamp }) => {
  if (status < 400 || body.code === factsOf(write).doneCode) return { stamp };
  const { code, message, fields, ...details } = body;
  return { refusal: new Refusal(status, code, { ...details, stamp }) };
};

/** Sends writes in one request, and gives their answers in order. A write that the server fails on ends the list. */
export const deliver = async (request, writes, epoch) => {
  const config = { method: 'post', url: '/writes', gzip: true, headers: { 'Sanara-Epoch': epoch } };
  const { data } = await request({ ...config, data: { writes: writes.map(callFor) } });
  return data.results.map((result, index) => answerTo(writes[index], result));
};

/** The answer that the server has kept for a write, or null if it has none. */
export const findAnswer = (request, write) =>
  request({ url: `/writes/${write.key}` }).then(
    ({ data }) => answerTo(write, data),
    (refusal) => (refusal.code === 'not_found' ? null : Promise.reject(refusal)),
  );

/** Has the server refuse a write for good, unless it has an answer already. No earlier try can land after this. */
export const withdraw = async (request, write, epoch) => {
  const { data } = await request({ method: 'delete', url: `/writes/${write.key}`, headers: { 'Sanara-Epoch': epoch } });
  return answerTo(write, data);
};

/**
 * For writes that no queue keeps. Gives `attempt(asked, work)`, where `work(nextId)` takes all its keys and ids from
 * `nextId`. When the user asks the same again after a failure it gets the same ones, but for a key that was refused.
 */
export const createAttempts = (newId) => {
  let failed = null;

  return async (asked, work) => {
    const signature = JSON.stringify(asked);
    const [earlier, used] = [failed?.signature === signature ? failed.ids : [], []];
    const nextId = () => used[used.push(earlier[used.length] ?? newId()) - 1];
    failed = null;
    try {
      return await work(nextId);
    } catch (refusal) {
      const ids = isVerdict(refusal) ? used.slice(0, -1) : [...used, ...earlier.slice(used.length)];
      if (!refusal.rows) failed = { signature, ids };
      throw refusal;
    }
  };
};

/** Sends any request that writes, as an `attempt`. Gives the reply's body. */
export const sendOnce = (attempt, request, config) =>
  attempt([config.method, config.url, config.params, config.data], async (nextId) => {
    const { data } = await request({ ...config, headers: { 'Idempotency-Key': nextId(), ...config.headers } });
    return data;
  });
