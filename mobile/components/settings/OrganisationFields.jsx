import { FormField, useLanguage } from '../ui';
import TimeZoneField from './TimeZoneField';

// What both the first set-up and Settings ask about the organisation.
const OrganisationFields = ({ control }) => {
  const { t } = useLanguage();
  return (
    <>
      <FormField
        control={control}
        name="organisationName"
        label={t('organisation.name')}
        hint={t('organisation.nameHint')}
      />
      <FormField
        as={TimeZoneField}
        control={control}
        name="timeZone"
        label={t('organisation.timeZone')}
        hint={t('organisation.timeZoneHint')}
      />
    </>
  );
};

export default OrganisationFields;
