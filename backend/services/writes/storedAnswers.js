import { sql } from 'kysely';
import { countRows } from '../../../common/queries/rows.js';
import { students } from '../../../common/records/students.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { redactFor } from '../../../common/scope/sensitive.js';
import { scopeOf } from '../../../common/scope/within.js';

// The first answer to each Idempotency-Key. Keys go by e-mail, as a device's queue does, and never expire.

/** The rows that may hold the answers to these requests. */
export const findAnswerRows = async (db, requests) => {
  const keyed = requests.filter(({ writeKey }) => writeKey);
  if (keyed.length === 0) return [];
  const emails = sql.join([...new Set(keyed.map(({ user }) => user.email))]);
  const keys = sql.join(keyed.map(({ writeKey }) => writeKey));
  return (await sql`select * from storedAnswers where email in (${emails}) and writeKey in (${keys})`.execute(db)).rows;
};

export const presentAnswer = (row) => row && { status: row.status, body: JSON.parse(row.body), stamp: row.stamp };

/** An answer about a student who has since left the user's sight no longer describes them. */
export const findAnswer = async (db, request) => {
  const [row] = await findAnswerRows(db, [request]);
  const answer = presentAnswer(row);
  // The clerk who got it first may have become a viewer since.
  if (answer) await redactFor(db, [answer.body, answer.body?.current]);
  if (!row?.studentId || !scopeOf(db) || (await countRows(db, 'students', { id: row.studentId }))) return answer;
  return { ...answer, body: row.status < 400 ? { id: row.studentId } : new Refusal(row.status, 'out_of_sight') };
};

/** An answer may hold the personal details of one student at most, or they could not be erased. */
const studentIn = (body) => {
  const record = body?.current ?? body ?? {};
  return record.studentId ?? (record[students.nameField] ? record.id : null);
};

export const answerRow = ({ user, writeKey }, { status, body = null, stamp }) => ({
  email: user.email,
  writeKey,
  status,
  body: JSON.stringify(body),
  studentId: studentIn(body),
  stamp,
});

export const eraseFromAnswers = (db, studentIds) => {
  const gone = JSON.stringify(new Refusal(409, 'missing_students'));
  const body = sql`case when status < 400 then json_object('id', studentId) else ${gone} end`;
  return db.updateTable('storedAnswers').set({ body }).where('studentId', 'in', studentIds).execute();
};
