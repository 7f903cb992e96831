import { findCertificate, getResults, readCourseFacts, readPrintRun } from '../queries/certificates.js';
import { getSettings, todayOf } from '../queries/settings.js';
import { CODE_ALPHABET, CODE_LENGTH, tidyCode } from '../rules/certificates.js';
import { Refusal } from '../rules/refusal.js';
import { requireOpenCourse } from './checks.js';

// The alphabet's 32 letters divide a byte's values evenly.
const newCode = () => {
  const bytes = crypto.getRandomValues(new Uint8Array(CODE_LENGTH));
  return tidyCode(Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join(''));
};

/** Every word of a certificate is copied into it, so that no later edit changes a reprint or the public page. */
const draftCertificates = async ({ db, now }, courseId, holders) => {
  const course = await readCourseFacts(db, courseId);
  const { organisationName, signatoryName, signatoryTitle } = await getSettings(db);
  const issuer = { organisationName, signatoryName, signatoryTitle, issuedOn: await todayOf(db, now) };
  return holders.map(({ studentId, fullName, gender }) => ({
    code: newCode(),
    courseId,
    studentId,
    facts: JSON.stringify({ fullName, gender, ...course, ...issuer }),
    issuedAt: now,
  }));
};

const revoke = (tx, { code }) => tx.updateIfThere('certificates', { code, revokedAt: null }, { revokedAt: tx.now });

export const issueCertificates = {
  method: 'post',
  path: '/courses/:courseId/certificates',
  status: 200,
  access: 'edit',

  async check(tx, { courseId }) {
    await requireOpenCourse(tx.db, courseId);
    const { settled, sessionCount, items } = await getResults(tx.db, { id: courseId }, tx.now);
    if (!settled) throw new Refusal(409, sessionCount > 0 ? 'course_not_ended' : 'course_without_sessions');
    const due = items.filter(({ standing }) => standing === 'due');
    return { courseId, drafts: await draftCertificates(tx, courseId, due) };
  },

  apply: (tx, { drafts }) => tx.insert('certificates', drafts),

  answer: async ({ db, now }, { courseId }) => ({
    items: (await readPrintRun(db, courseId, now)).map(({ studentId, code }) => ({ studentId, code })),
  }),
};

export const revokeCertificate = {
  method: 'post',
  path: '/certificates/:code/revoke',
  status: 200,
  access: 'administer',
  check: ({ db }, { code }) => findCertificate(db, code),
  apply: revoke,
  answer: ({ now }, { code, courseId, studentId, revokedAt }) => ({
    code,
    courseId,
    studentId,
    revokedAt: revokedAt ?? now,
  }),
};

/** Revokes a certificate and gives its holder one with today's facts, unless they already have another such. */
export const replaceCertificate = {
  method: 'post',
  path: '/certificates/:code/replace',
  status: 200,
  access: 'administer',

  async check(tx, input) {
    const { code, courseId, studentId } = await findCertificate(tx.db, input.code);
    await requireOpenCourse(tx.db, courseId);
    const { items } = await getResults(tx.db, { id: courseId }, tx.now);
    const holder = items.find((item) => item.studentId === studentId);
    if (!holder?.completed) throw new Refusal(409, 'not_completed');
    const another = holder.certificates.find((held) => held.code !== code && held.status === 'valid');
    const drafts = another ? [] : await draftCertificates(tx, courseId, [holder]);
    return { code, drafts, successor: another ?? drafts[0] };
  },

  async apply(tx, { code, drafts }) {
    await revoke(tx, { code });
    await tx.insert('certificates', drafts);
  },

  answer: (_tx, { successor: { studentId, code } }) => ({ studentId, code }),
};
