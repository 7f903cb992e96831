import { useState } from 'react';
import { ownPasswordSchema } from '../../../common/rules/accounts.js';
import { openEarlierWork, useLock } from '../../stores/lockStore';
import { Notice, notify, Sheet, Text, useLanguage } from '../ui';
import SecretForm from './SecretForm';

// Shown only if the site's key was lost and the password changed too, so that signing in could not open the database.
const EarlierWork = () => {
  const { t } = useLanguage();
  const hasLockedWork = useLock((lock) => lock.hasLockedWork);
  const [isAsking, setAsking] = useState(false);
  if (!hasLockedWork) return null;
  const [title, message, label] = ['title', 'message', 'open'].map((name) => t(`lock.earlier.${name}`));

  return (
    <>
      <Notice tone="warning" title={title} message={message} action={{ label, onPress: () => setAsking(true) }} />
      <Sheet visible={isAsking} title={title} onClose={() => setAsking(false)}>
        <Text tone="quiet">{message}</Text>
        <SecretForm
          schema={ownPasswordSchema}
          password={{ label: t('lock.earlier.password'), autoComplete: 'off', autoFocus: true }}
          label={label}
          onSubmit={(values) => openEarlierWork(values).then(() => notify.success(t('lock.earlier.opened')))}
        />
      </Sheet>
    </>
  );
};

export default EarlierWork;
