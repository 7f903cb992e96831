import { randomUUID } from 'node:crypto';
import { object, string } from 'yup';
import { MAX_KEY_LENGTH } from '../../../common/rules/batches.js';
import { validate } from '../../../common/rules/fields.js';
import { invalidField, Refusal } from '../../../common/rules/refusal.js';
import { secretsFor } from '../accounts/deviceKeys.js';
import { answerWrite } from '../writes/runWrite.js';
import { findAnswer, findAnswerRows } from '../writes/storedAnswers.js';

// What a device can ask about a write that it has sent, by its key.

const WITHDRAWN = 'server_error';

const sealSchema = object({ salt: string().strict().max(MAX_KEY_LENGTH) });

/** Makes the server's failure the key's answer, unless it has one, so that a try that is still on its way cannot land. */
export const withdrawWrite = (site, caller, writeKey) => {
  if (writeKey.length > MAX_KEY_LENGTH) throw invalidField('key', 'too_long');
  return answerWrite(site, { ...caller, writeKey }, () => Promise.reject(new Refusal(409, WITHDRAWN)));
};

/** A withdrawn write ends its batch, as the failure did. Its device may since have held those that followed with it. */
export const upToWithdrawn = async ({ reader }, user, writes) => {
  const rows = await findAnswerRows(
    reader,
    writes.map(({ key }) => ({ user, writeKey: key })),
  );
  const withdrawn = rows.filter(({ body }) => JSON.parse(body)?.code === WITHDRAWN).map(({ writeKey }) => writeKey);
  const last = writes.findIndex(({ key }) => withdrawn.includes(key));
  return last < 0 ? writes : writes.slice(0, last + 1);
};

/** Gives new secrets with their `salt`. Given a salt, it repeats them, but only if a restore has lost the write. */
export const sealOfWrite = async ({ reader }, user, writeKey, body) => {
  const { salt: known } = validate(sealSchema, body);
  if (known && (await findAnswer(reader, { user, writeKey }))) throw new Refusal(404, 'not_found');
  const salt = known || randomUUID();
  return { salt, secrets: Object.values(await secretsFor(reader, JSON.stringify([user.email, writeKey, salt]))) };
};
