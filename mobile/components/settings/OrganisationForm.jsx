import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { organisationSchema } from '../../../common/rules/accounts.js';
import { send } from '../../stores/register';
import { FormField, useLanguage } from '../ui';
import FormScreen from './FormScreen';
import OrganisationFields from './OrganisationFields';

// The organisation's name, time zone and public address.
const OrganisationForm = ({ saved: { organisationName, timeZone, publicUrl }, ...screen }) => {
  const { t } = useLanguage();
  const form = useForm({
    resolver: yupResolver(organisationSchema),
    defaultValues: { organisationName, timeZone, publicUrl },
  });

  return (
    <FormScreen form={form} onSave={(values) => send('put', '/settings', values)} {...screen}>
      <OrganisationFields control={form.control} />
      <FormField
        optional
        control={form.control}
        name="publicUrl"
        label={t('organisation.publicUrl')}
        hint={t('organisation.publicUrlHint')}
        keypad="url"
        placeholder="https://sanara.example.org"
      />
    </FormScreen>
  );
};

export default OrganisationForm;
