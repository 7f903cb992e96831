import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { passwordChangeSchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { changePassword } from '../../stores/accountStore';
import { notify, useLanguage } from '../ui';

export const usePasswordChange = ({ currentPassword = '', onChanged }) => {
  const { t } = useLanguage();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword, newPassword: '' },
  });
  const [submit, isSaving] = useSubmit(form, async (passwords) => {
    await changePassword(passwords);
    notify.success(t('password.changed'));
    onChanged?.();
  });
  return { control: form.control, submit, isSaving };
};
