import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ownPasswordSchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { api } from '../../services/api/client';
import { fetchFile } from '../../services/files/deviceFiles';
import { handOver } from '../../stores/handOver';
import { readAgainFromServer } from '../../stores/queryClient';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, CheckField, Form, FormField, notify, Sheet, Text, useAction, useLanguage } from '../ui';
import KeyText from './KeyText';

// Shows the recovery key to an administrator who gives their password. The first time, they confirm that it is stored.
const KeySheet = ({ isStored, onClose }) => {
  const { t, language } = useLanguage();
  const [shown, setShown] = useState(null);
  const [isTicked, setTicked] = useState(false);
  const form = useForm({ resolver: yupResolver(ownPasswordSchema), defaultValues: { password: '' } });

  const [reveal, isRevealing] = useSubmit(form, async ({ password }) => {
    const { data } = await api.post('/backups/key', { password });
    setShown({ key: data.key, password });
  });
  const [print, isPrinting] = useAction(async () => {
    const request = { method: 'post', params: { lang: language }, data: { password: shown.password } };
    const page = await fetchFile('/backups/key.pdf', request);
    await handOver(page);
    page.release();
  });
  const [encrypt, isEncrypting] = useAction(async () => {
    await api.post('/backups/key/confirm', { key: shown.key });
    await readAgainFromServer();
    notify.success(t('recoveryKey.done'));
    onClose();
  });

  const footer = shown ? (
    !isStored && (
      <Button label={t('recoveryKey.encrypt')} disabled={!isTicked} loading={isEncrypting} onPress={encrypt} />
    )
  ) : (
    <Button label={t('actions.continue')} loading={isRevealing} onPress={reveal} />
  );

  return (
    <Sheet title={t('recoveryKey.title')} onClose={onClose} footer={footer}>
      <NeedsConnection />
      {shown ? (
        <>
          <Text tone="quiet">{t('recoveryKey.advice')}</Text>
          <KeyText value={shown.key} />
          <Button
            variant="outline"
            icon="print-outline"
            label={t('recoveryKey.print')}
            loading={isPrinting}
            onPress={print}
          />
          {!isStored && <CheckField label={t('recoveryKey.stored')} value={isTicked} onChange={setTicked} />}
        </>
      ) : (
        <Form onSubmit={reveal}>
          <FormField
            autoFocus
            password
            control={form.control}
            name="password"
            label={t('recoveryKey.password')}
            hint={t('recoveryKey.passwordHint')}
            autoComplete="current-password"
          />
        </Form>
      )}
    </Sheet>
  );
};

export default KeySheet;
