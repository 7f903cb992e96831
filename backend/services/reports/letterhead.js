import { getSettings } from '../../../common/queries/settings.js';
import { dateIn } from '../../../common/rules/dates.js';
import { readLogo } from '../certificates/logoStore.js';
import { renderPdf } from './pdf.js';

/** `renderPdf`, with what `letterhead` in templates/style.typ prints: the organisation, its logo and the date. */
export const renderOnLetterhead = async (db, template, { language, t, format }, data) => {
  const { organisationName, timeZone } = await getSettings(db);
  const issued = t('documents.issuedOn', { date: format.date(dateIn(timeZone, Date.now())) });
  const logo = await readLogo(db);
  return renderPdf(template, { language, organisation: organisationName, issued, ...data }, { logo: logo?.bytes });
};
