import { randomInt } from 'node:crypto';
import { getResults } from '../../../common/queries/certificates.js';
import { findRow } from '../../../common/queries/rows.js';
import { getSettings, todayOf } from '../../../common/queries/settings.js';
import { CODE_ALPHABET, CODE_LENGTH, PRINTED_STANDINGS, tidyCode } from '../../../common/rules/certificates.js';
import { found, Refusal } from '../../../common/rules/refusal.js';

const newCode = () =>
  tidyCode(Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(''));

const namesOf = (db, table, id) =>
  db.selectFrom(table).select(['name', 'nameAr', 'nameFr', 'nameEn']).where('id', '=', id).executeTakeFirst();

/** Every word of a certificate is copied into it, so that no later edit changes a reprint or the public page. */
const insertCertificates = async (tx, courseId, holders) => {
  const { title, kind, startDate, endDate, specialtyId, villageId } = await findRow(tx.db, 'courses', { id: courseId });
  const { organisationName, signatoryName, signatoryTitle } = await getSettings(tx.db);
  const course = {
    title,
    kind,
    startDate,
    endDate,
    specialty: await namesOf(tx.db, 'specialties', specialtyId),
    place: await namesOf(tx.db, 'regions', villageId),
  };
  const issuer = { organisationName, signatoryName, signatoryTitle, issuedOn: await todayOf(tx.db, tx.now) };
  const rows = holders.map(({ studentId, fullName, gender }) => ({
    code: newCode(),
    courseId,
    studentId,
    facts: JSON.stringify({ fullName, gender, ...course, ...issuer }),
    issuedAt: tx.now,
  }));
  await tx.insert('certificates', rows);
  return rows;
};

export const findCertificate = async (db, code) => found(await findRow(db, 'certificates', { code: tidyCode(code) }));

/** One certificate for each student who has completed the course and holds one, in the order of the roll. */
export const readPrintRun = async (db, courseId, now) => {
  const { items } = await getResults(db, { id: courseId }, now);
  return items.filter(({ standing }) => PRINTED_STANDINGS.includes(standing)).map((item) => item.certificates[0]);
};

export const issueCertificates = async (tx, courseId) => {
  const { settled, sessionCount, items } = await getResults(tx.db, { id: courseId }, tx.now);
  if (!settled) throw new Refusal(409, sessionCount > 0 ? 'course_not_ended' : 'course_without_sessions');
  const due = items.filter(({ standing }) => standing === 'due');
  await insertCertificates(tx, courseId, due);
  const printRun = await readPrintRun(tx.db, courseId, tx.now);
  return { items: printRun.map(({ studentId, code }) => ({ studentId, code })) };
};

export const revokeCertificate = async (tx, typedCode) => {
  const certificate = await findCertificate(tx.db, typedCode);
  if (!certificate.revokedAt) await tx.update('certificates', certificate, { revokedAt: tx.now });
  const { code, courseId, studentId, revokedAt } = certificate;
  return { code, courseId, studentId, revokedAt: revokedAt ?? tx.now };
};

/** Revokes a certificate and gives its holder one with today's facts, unless they already have such a one. */
export const replaceCertificate = async (tx, typedCode) => {
  const { courseId, studentId } = await revokeCertificate(tx, typedCode);
  const { items } = await getResults(tx.db, { id: courseId }, tx.now);
  const holder = items.find((item) => item.studentId === studentId);
  if (!holder?.completed) throw new Refusal(409, 'not_completed');
  const [{ code }] =
    holder.standing === 'valid' ? holder.certificates : await insertCertificates(tx, courseId, [holder]);
  return { studentId, code };
};

/** All that anyone who has the code may learn. */
export const verifyCertificate = async (db, { code }) => {
  const { facts, revokedAt } = await findCertificate(db, code);
  const { fullName, title, startDate, endDate } = JSON.parse(facts);
  return { valid: !revokedAt, fullName, courseTitle: title, startDate, endDate };
};
