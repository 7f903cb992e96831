import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { codeRequestSchema, codeSchema, recoverySchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { api } from '../../services/api/client';
import { useTyped } from '../../stores/accountStore';
import { notify, useAction, useLanguage } from '../ui';

const STEPS = {
  email: { schema: codeRequestSchema, url: '/auth/recovery', next: 'code' },
  code: { schema: codeSchema, url: '/auth/recovery/check', next: 'password' },
  password: { schema: recoverySchema, url: '/auth/recovery/password' },
};

/** One form, which gains a field at each step. */
export const useRecovery = () => {
  const { t, language } = useLanguage();
  const { email } = useTyped();
  const [step, setStep] = useState('email');
  const { schema, url, next } = STEPS[step];
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email, code: '', newPassword: '' } });

  const [submit, isBusy] = useSubmit(form, async (values) => {
    try {
      await api.post(url, { ...values, lang: language });
    } catch (refusal) {
      // The code can run out while the password is being chosen.
      if (refusal.fieldCodes?.code) setStep('code');
      throw refusal;
    }
    useTyped.setState({ email: values.email });
    if (next) return setStep(next);
    notify.success(t('password.changed'));
    router.dismissTo('/sign-in');
  });

  const [enterCode] = useSubmit(form, (values) => {
    useTyped.setState({ email: values.email });
    setStep('code');
  });

  // A submitted form checks every keystroke, which would fault the next field before it is filled.
  const { isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitSuccessful) form.reset(form.getValues());
  }, [form, isSubmitSuccessful]);

  const [resend, isResending] = useAction(async () => {
    await api.post(STEPS.email.url, { email, lang: language });
    form.reset({ ...form.getValues(), code: '' });
    notify.info(t('recovery.resent'));
  });

  return { step, email, control: form.control, submit, isBusy, enterCode, resend, isResending };
};
