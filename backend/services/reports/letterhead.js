import { getSettings } from '../../../common/queries/settings.js';
import { dateIn } from '../../../common/rules/dates.js';

/** The part of a PDF's data that `report` in templates/style.typ prints. */
export const readLetterhead = async (db, { language, t, format }) => {
  const { organisationName, timeZone } = await getSettings(db);
  return {
    language,
    organisation: organisationName,
    issued: t('documents.issuedOn', { date: format.date(dateIn(timeZone, Date.now())) }),
  };
};
