import { translator } from '../../../common/locales/index.js';
import { getSettings } from '../../../common/queries/settings.js';
import { localName } from '../../../common/rules/reference.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { readBriefly } from '../readers/pool.js';
import { renderOnLetterhead } from '../reports/letterhead.js';
import { longDateIn } from './longDate.js';

// Readers accept any of the eight masks, and trying them all takes most of the time.
const QR_OPTIONS = { type: 'svg', margin: 0, maskPattern: 2 };

/** Gives the function that words a certificate's facts in one language. */
const wordingIn = (language) => {
  const t = (key, values) => translator(language)(`certificatePage.${key}`, values);
  const longDate = longDateIn(language);
  const named = (key, item) => t(key, { name: localName(item, language) });
  return ({ kind, gender, specialty, place, startDate, endDate, issuedOn }) => ({
    heading: t(`heading.${kind}`),
    lead: t(`lead.${gender}`),
    completed: t(`completed.${gender}`, { course: t(`course.${kind}`) }),
    details: [
      t(startDate === endDate ? 'oneDay' : 'period', { start: longDate(startDate), end: longDate(endDate) }),
      named('specialty', specialty),
      named('place', place),
      t('issued', { date: longDate(issuedOn) }),
    ],
    scan: t('scan'),
  });
};

/** Certificates that differ only in their holder's name share a form, which is worded and typeset once. */
const splitIntoPages = async (certificates, address) => {
  const { default: qrcode } = await import('qrcode');
  const [forms, pages] = [[], []];
  for (const { code, facts } of certificates) {
    const { fullName, ...shared } = facts;
    const form = JSON.stringify(shared);
    if (!forms.includes(form)) forms.push(form);
    const qr = await qrcode.toString([{ data: `${address}/${code}`, mode: 'byte' }], QR_OPTIONS);
    pages.push({ fullName, code, qr, form: forms.indexOf(form) });
  }
  return { forms: forms.map((form) => JSON.parse(form)), pages };
};

/** Arabic is always there. Beside it goes English when that is the language asked for, and otherwise French. */
export const readCertificatePages = async (db, { certificates, language }) => {
  const { publicUrl } = await getSettings(db);
  if (!publicUrl) throw new Refusal(409, 'public_url_required');
  if (certificates.length === 0) throw new Refusal(409, 'no_certificates');

  const beside = language === 'en' ? 'en' : 'fr';
  const [inLatin, inArabic] = [beside, 'ar'].map(wordingIn);
  const address = `${publicUrl}/verify`;
  const { forms, pages } = await splitIntoPages(certificates, address);
  return {
    language: beside,
    address,
    forms: forms.map((facts) => ({ ...facts, latin: inLatin(facts), arabic: inArabic(facts) })),
    certificates: pages,
  };
};

export const renderCertificates = async (site, certificates, wording) => {
  const pages = await readBriefly(site, readCertificatePages, { certificates, language: wording.language });
  return renderOnLetterhead(site.reader, 'certificates', wording, pages);
};
