import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { sql } from 'kysely';
import { students } from '../../../common/records/students.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { isAnyOutOfSight } from '../../../common/scope/reach.js';
import { redactFor } from '../../../common/scope/sensitive.js';

// The first answer to each Idempotency-Key. Keys go by e-mail, as a device's queue does, and never expire.

const LONGEST_PLAIN_BODY = 1500;

// A roll call's answer lists each of its marks.
const packBody = (body) => {
  const text = JSON.stringify(body);
  return text.length > LONGEST_PLAIN_BODY
    ? JSON.stringify({ deflated: deflateRawSync(text).toString('base64') })
    : text;
};

const unpackBody = (text) => {
  const body = JSON.parse(text);
  return body?.deflated ? JSON.parse(inflateRawSync(Buffer.from(body.deflated, 'base64'))) : body;
};

/** The rows that may hold the answers to these requests. */
export const findAnswerRows = async (db, requests) => {
  const keyed = requests.filter(({ writeKey }) => writeKey);
  if (keyed.length === 0) return [];
  const emails = sql.join([...new Set(keyed.map(({ user }) => user.email))]);
  const keys = sql.join(keyed.map(({ writeKey }) => writeKey));
  return (await sql`select * from storedAnswers where email in (${emails}) and writeKey in (${keys})`.execute(db)).rows;
};

const recordIn = (body) => body?.current ?? body ?? {};

/** A stored answer as the reader of `db` may have it now. It no longer describes what has since left their sight. */
export const presentAnswer = async (db, { status, stamp, studentId, body: text }) => {
  const body = unpackBody(text);
  // The clerk who got it first may have become a viewer since.
  await redactFor(db, [body, body?.current]);
  const { id, courseId, items } = recordIn(body);
  if (!(await isAnyOutOfSight(db, [studentId, id, courseId, items?.[0]?.courseId]))) return { status, body, stamp };
  return { status, body: status < 400 ? { id } : new Refusal(status, 'out_of_sight'), stamp };
};

export const findAnswer = async (db, request) => {
  const [row] = await findAnswerRows(db, [request]);
  return row && presentAnswer(db, row);
};

/** An answer may hold the personal details of one student at most, or they could not be erased. */
const studentIn = (body) => {
  const record = recordIn(body);
  return record.studentId ?? (record[students.nameField] ? record.id : null);
};

export const answerRow = ({ user, writeKey }, { status, body = null, stamp }) => ({
  email: user.email,
  writeKey,
  status,
  body: packBody(body),
  studentId: studentIn(body),
  stamp,
});

export const eraseFromAnswers = (db, studentIds) => {
  const gone = JSON.stringify(new Refusal(409, 'missing_students'));
  const body = sql`case when status < 400 then json_object('id', studentId) else ${gone} end`;
  return db.updateTable('storedAnswers').set({ body }).where('studentId', 'in', studentIds).execute();
};
