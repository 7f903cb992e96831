import { findCertificate, readPrintRun, verifyCertificate } from '../../common/queries/certificates.js';
import { Refusal } from '../../common/rules/refusal.js';
import { renderCertificates } from '../services/certificates/certificatePdf.js';
import { reading } from './answers.js';
import { downloading } from './downloading.js';

export const verify = reading(verifyCertificate);

export const printAll = downloading('certificates', async ({ site, params }, wording) => {
  const certificates = await readPrintRun(site.reader, params.id, new Date().toISOString());
  return {
    body: await renderCertificates(site, certificates, wording),
    nameParts: [wording.t('certificates.title'), certificates[0].facts.title],
    extension: 'pdf',
    about: { courseId: params.id },
  };
});

export const printOne = downloading('certificates', async ({ site, params }, wording) => {
  const { code, courseId, studentId, revokedAt, facts: frozen } = await findCertificate(site.reader, params.code);
  if (revokedAt) throw new Refusal(409, 'certificate_revoked');
  const facts = JSON.parse(frozen);
  return {
    body: await renderCertificates(site, [{ code, facts }], wording),
    nameParts: [wording.t('documentKind.certificate'), facts.fullName],
    extension: 'pdf',
    about: { courseId, studentId },
  };
});
