import { useState } from 'react';
import { ownPasswordSchema, pinSchema } from '../../../common/rules/accounts.js';
import { unlockByPassword, unlockByPin, useLock } from '../../stores/lockStore';
import { Button, Notice, useLanguage } from '../ui';
import LockPage from './LockPage';
import SecretForm from './SecretForm';
import WayOut from './WayOut';

const UnlockStep = ({ user }) => {
  const { t } = useLanguage();
  const hasPin = useLock((lock) => lock.hasPin);
  const [prefersPin, setPrefersPin] = useState(hasPin);
  const asksPin = hasPin && prefersPin;
  const secret = asksPin
    ? {
        schema: pinSchema,
        pin: { label: t('lock.pin'), autoFocus: true },
        submitsWholePin: true,
        onSubmit: unlockByPin,
      }
    : { schema: ownPasswordSchema, password: { autoFocus: true }, onSubmit: unlockByPassword };

  return (
    <LockPage title={t('lock.title')} user={user}>
      {prefersPin && !hasPin && <Notice tone="warning" message={t('lock.pinRemoved')} />}
      <SecretForm key={asksPin} label={t('lock.unlock')} {...secret} />
      {hasPin && (
        <Button
          variant="text"
          label={t(asksPin ? 'lock.usePassword' : 'lock.usePin')}
          onPress={() => setPrefersPin(!asksPin)}
        />
      )}
      {!asksPin && <WayOut />}
    </LockPage>
  );
};

export default UnlockStep;
