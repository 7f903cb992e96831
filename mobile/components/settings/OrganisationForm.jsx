import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { organisationSchema } from '../../../common/rules/accounts.js';
import { send } from '../../stores/register';
import FormScreen from './FormScreen';
import OrganisationFields from './OrganisationFields';

// The organisation's name and time zone.
const OrganisationForm = ({ saved: { organisationName, timeZone }, ...screen }) => {
  const form = useForm({
    resolver: yupResolver(organisationSchema),
    defaultValues: { organisationName, timeZone },
  });

  return (
    <FormScreen form={form} onSave={(values) => send('put', '/settings', values)} {...screen}>
      <OrganisationFields control={form.control} />
    </FormScreen>
  );
};

export default OrganisationForm;
