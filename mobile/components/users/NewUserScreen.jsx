import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { newUserSchema } from '../../../common/rules/accounts.js';
import { suggestPassword } from '../../services/suggestPassword';
import { send } from '../../stores/register';
import EmailField from '../accounts/EmailField';
import FormScreen from '../settings/FormScreen';
import { FormField, useLanguage } from '../ui';
import RoleField from './RoleField';
import TemporaryPasswordField from './TemporaryPasswordField';

// A new account, with a temporary password.
const NewUserScreen = () => {
  const { t } = useLanguage();
  const [password] = useState(suggestPassword);
  const form = useForm({
    resolver: yupResolver(newUserSchema),
    defaultValues: { name: '', email: '', role: 'clerk', password },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('users.add')}
      back="/settings/users"
      form={form}
      savedMessage={t('users.added')}
      onSave={(user) => send('post', '/users', user)}
    >
      <FormField control={control} name="name" label={t('field.name')} autoCapitalize="words" autoComplete="off" />
      <EmailField control={control} hint={t('users.emailHint')} autoComplete="off" />
      <FormField as={RoleField} control={control} name="role" />
      <TemporaryPasswordField control={control} />
    </FormScreen>
  );
};

export default NewUserScreen;
