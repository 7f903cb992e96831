import { parse as parseQuery, unescape } from 'node:querystring';
import { batchSchema, MAX_BATCH_WRITES } from '../../../common/rules/batches.js';
import { validate } from '../../../common/rules/fields.js';
import { can } from '../../../common/rules/permissions.js';
import { invalidField, Refusal } from '../../../common/rules/refusal.js';
import { requireInSight } from '../../../common/scope/reach.js';
import { WRITES } from '../../../common/writes/index.js';
import { perStatement } from '../../../common/writes/writer.js';
import { upToWithdrawn } from './earlierWrites.js';
import { readServerState } from './serverState.js';
import { LARGEST_GROUP } from '../writes/commitGroups.js';
import { answerWrite, performWrite } from '../writes/runWrite.js';
import { findAnswer } from '../writes/storedAnswers.js';

// An upload is left out: only its own route may say which stored file a record names.
export const JSON_WRITES = Object.values(WRITES).filter(({ takesFile }) => !takesFile);

const PATTERNS = new Map(
  JSON_WRITES.map((write) => [write, new RegExp(`^${write.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}/?$`)]),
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

/** All that a device can't know of a write that went through: an id that isn't the one it sent. */
const receiptOf = (write, input, { id }) => ((write.creates || input.id) && id !== input.id ? { id } : {});

const answerOne = async (site, caller, { key, savedAt, ...call }, signal) => {
  const { write, input } = findRoute(call);
  const request = { ...caller, writeKey: key, savedAt, status: write.status };
  const work = async (tx) => {
    signal.throwIfAborted();
    if (site.scope && write.queued?.does === 'delete') await requireInSight(tx.db, input);
    return performWrite(tx, write, input);
  };
  const answer = can(caller.user.role, write.access)
    ? await answerWrite(site, request, work)
    : await findAnswer(site.reader, request);
  if (!answer) throw new Refusal(403, 'forbidden');
  const isCut = write.queued && answer.status < 400 && answer.body;
  return isCut ? { ...answer, body: receiptOf(write, input, answer.body) } : answer;
};

/**
 * Runs each write in order, as if it had come alone from `caller`, which is `{ user, epoch }`.
 * `explain(error)` words a failure. A refusal stops no other write, but a fault of the server's ends the batch, so that
 * nothing overtakes a write that will come again.
 */
export const answerBatch = async (site, caller, batch, explain) => {
  // Before each is looked at, so that a huge list is refused quickly.
  if (batch.writes?.length > MAX_BATCH_WRITES) throw invalidField('writes', 'too_many');
  const { writes } = validate(batchSchema, batch);
  if (caller.epoch && caller.epoch !== (await readServerState(site.reader)).epoch)
    throw new Refusal(409, 'other_epoch');

  const failure = new AbortController();
  const resultOf = async (call) => {
    try {
      const { status, body = null, stamp } = await answerOne(site, caller, call, failure.signal);
      return { key: call.key, status, body, stamp };
    } catch (error) {
      const refusal = failure.signal.reason ?? explain(error);
      if (refusal.status >= 500) failure.abort(refusal);
      return { key: call.key, status: refusal.status, body: refusal };
    }
  };
  const results = [];
  // Writes take their turns in the order that they ask, and those that wait together share a commit.
  for (const calls of perStatement(await upToWithdrawn(site, caller.user, writes), LARGEST_GROUP)) {
    for (const result of await Promise.all(calls.map(resultOf))) {
      results.push(result);
      if (result.status >= 500) return { results };
    }
  }
  return { results };
};
