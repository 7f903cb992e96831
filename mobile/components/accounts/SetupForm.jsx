import { yupResolver } from '@hookform/resolvers/yup';
import { getCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { setupSchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { setUpSite } from '../../stores/accountStore';
import OrganisationFields from '../settings/OrganisationFields';
import { Button, Form, FormField, useLanguage } from '../ui';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';

// The organisation and its first administrator.
const SetupForm = ({ setupKey }) => {
  const { t } = useLanguage();
  const form = useForm({
    resolver: yupResolver(setupSchema),
    defaultValues: { organisationName: '', timeZone: getCalendars()[0].timeZone, name: '', email: '', password: '' },
  });
  const { control } = form;
  const [submit, isSaving] = useSubmit(form, (values) => setUpSite({ ...values, key: setupKey }));

  return (
    <Form onSubmit={submit}>
      <OrganisationFields control={control} />
      <FormField control={control} name="name" label={t('setup.yourName')} autoComplete="name" />
      <EmailField control={control} />
      <NewPasswordField control={control} name="password" label={t('field.password')} />
      <Button label={t('setup.submit')} loading={isSaving} onPress={submit} />
    </Form>
  );
};

export default SetupForm;
