import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { temporaryPasswordSchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { suggestPassword } from '../../services/suggestPassword';
import { send } from '../../stores/register';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, Form, notify, Sheet, Text, useLanguage } from '../ui';
import TemporaryPasswordField from './TemporaryPasswordField';

// For someone who has forgotten their password.
const TemporaryPasswordSheet = ({ user, onClose }) => {
  const { t } = useLanguage();
  const [password] = useState(suggestPassword);
  const form = useForm({ resolver: yupResolver(temporaryPasswordSchema), defaultValues: { password } });
  const [submit, isSaving] = useSubmit(form, async (values) => {
    await send('post', `/users/${user.id}/password`, values);
    notify.success(t('password.changed'));
    onClose();
  });

  return (
    <Sheet
      title={t('users.setTemporary')}
      onClose={onClose}
      footer={<Button label={t('password.save')} loading={isSaving} onPress={submit} />}
    >
      <NeedsConnection />
      <Text tone="quiet">{t('users.setTemporaryHint')}</Text>
      <Form onSubmit={submit}>
        <TemporaryPasswordField control={form.control} />
      </Form>
    </Sheet>
  );
};

export default TemporaryPasswordSheet;
