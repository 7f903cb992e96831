import { sql } from 'kysely';
import { Refusal } from '../../../common/rules/refusal.js';

// The first answer to each Idempotency-Key. Keys go by e-mail, as a device's queue does, and never expire.

export const findAnswer = async (db, user, writeKey) => {
  const stored = await db
    .selectFrom('storedAnswers')
    .select(['status', 'body', 'stamp'])
    .where('email', '=', user.email)
    .where('writeKey', '=', writeKey)
    .executeTakeFirst();
  return stored && { ...stored, body: JSON.parse(stored.body) };
};

/** An answer may hold the personal details of one student at most, or they could not be erased. */
const studentIn = (body) => {
  const record = body?.current ?? body;
  return record?.studentId ?? (record?.fullName ? record.id : null);
};

export const storeAnswer = (db, user, writeKey, { status, body = null, stamp }) =>
  db
    .insertInto('storedAnswers')
    .values({ email: user.email, writeKey, status, body: JSON.stringify(body), studentId: studentIn(body), stamp })
    .execute();

export const eraseFromAnswers = (db, studentIds) => {
  const gone = JSON.stringify(new Refusal(409, 'missing_students'));
  const body = sql`case when status < 400 then json_object('id', studentId) else ${gone} end`;
  return db.updateTable('storedAnswers').set({ body }).where('studentId', 'in', studentIds).execute();
};
