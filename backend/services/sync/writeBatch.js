import { parse as parseQuery, unescape } from 'node:querystring';
import { batchSchema, MAX_BATCH_WRITES } from '../../../common/rules/batches.js';
import { validate } from '../../../common/rules/fields.js';
import { can } from '../../../common/rules/permissions.js';
import { invalidField, Refusal } from '../../../common/rules/refusal.js';
import { WRITES } from '../../../common/writes/index.js';
import { perStatement } from '../../../common/writes/writer.js';
import { readServerState } from './serverState.js';
import { LARGEST_GROUP } from '../writes/commitGroups.js';
import { answerWrite, performWrite } from '../writes/runWrite.js';
import { findAnswer } from '../writes/storedAnswers.js';

const PATTERNS = new Map(
  Object.values(WRITES).map((write) => [write, new RegExp(`^${write.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}/?$`)]),
);

/** A write's input, from the parts of its request. */
export const inputOf = (write, { params, query, body }) => ({
  ...(write.method === 'delete' && query),
  ...body,
  ...params,
});

const findRoute = ({ method, path: address, body }) => {
  const [path, query] = address.split('?');
  for (const [write, pattern] of PATTERNS) {
    const match = write.method === method.toLowerCase() && pattern.exec(path);
    if (!match) continue;
    const params = Object.fromEntries(Object.entries(match.groups ?? {}).map(([name, text]) => [name, unescape(text)]));
    return { write, input: inputOf(write, { params, query: parseQuery(query), body }) };
  }
  throw new Refusal(404, 'unknown_route');
};

/** What a device can't know of a write that went through: the versions given, and an id that isn't the one it sent. */
const receiptOf = (write, input, { id, updatedAt, items }) => ({
  id: (write.creates || input.id) && id !== input.id ? id : undefined,
  updatedAt,
  items: items?.map((item) => ({ updatedAt: item.updatedAt })),
});

const answerOne = async (site, caller, { key, savedAt, ...call }) => {
  const { write, input } = findRoute(call);
  const request = { ...caller, writeKey: key, savedAt, status: write.status };
  const answer = can(caller.user.role, write.access)
    ? await answerWrite(site, request, (tx) => performWrite(tx, write, input))
    : await findAnswer(site.reader, request);
  if (!answer) throw new Refusal(403, 'forbidden');
  const isCut = write.queued && answer.status < 400 && answer.body;
  return isCut ? { ...answer, body: receiptOf(write, input, answer.body) } : answer;
};

/**
 * Runs each write in order, as if it had come alone from `caller`, which is `{ user, epoch }`.
 * `explain(error)` gives the refusal for a write that fails.
 */
export const answerBatch = async (site, caller, batch, explain) => {
  // Before each is looked at, so that a huge list is refused quickly.
  if (batch.writes?.length > MAX_BATCH_WRITES) throw invalidField('writes', 'too_many');
  const { writes } = validate(batchSchema, batch);
  if (caller.epoch && caller.epoch !== (await readServerState(site.reader)).epoch)
    throw new Refusal(409, 'other_epoch');

  const resultOf = async (call) => {
    try {
      const { status, body = null, stamp } = await answerOne(site, caller, call);
      return { key: call.key, status, body, stamp };
    } catch (error) {
      const refusal = explain(error);
      return { key: call.key, status: refusal.status, body: refusal };
    }
  };
  const results = [];
  // Writes take their turns in the order that they ask, and those that wait together share a commit.
  for (const calls of perStatement(writes, LARGEST_GROUP)) results.push(...(await Promise.all(calls.map(resultOf))));
  return { results };
};
