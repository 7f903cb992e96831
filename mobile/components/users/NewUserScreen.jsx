import { useState } from 'react';
import { newUserSchema } from '../../../common/rules/accounts.js';
import { suggestPassword } from '../../services/suggestPassword';
import { send } from '../../stores/register';
import EmailField from '../accounts/EmailField';
import { useEditor } from '../forms/useEditor';
import FormScreen from '../settings/FormScreen';
import { FormField, useLanguage } from '../ui';
import AccessFields, { askingWhere } from './AccessFields';
import TemporaryPasswordField from './TemporaryPasswordField';

// A new account, with a temporary password.
const NewUserScreen = () => {
  const { t } = useLanguage();
  const [password] = useState(suggestPassword);
  const editor = useEditor({ draft: 'user:new', start: { role: 'clerk', password }, ...askingWhere(newUserSchema) });
  const { control } = editor.form;

  return (
    <FormScreen
      title={t('users.add')}
      back="/settings/users"
      editor={editor}
      savedMessage={t('users.added')}
      onSave={({ values }) => send('post', '/users', values)}
    >
      <FormField control={control} name="name" label={t('field.name')} autoCapitalize="words" autoComplete="off" />
      <EmailField control={control} hint={t('users.emailHint')} autoComplete="off" />
      <AccessFields form={editor.form} />
      <TemporaryPasswordField control={control} />
    </FormScreen>
  );
};

export default NewUserScreen;
