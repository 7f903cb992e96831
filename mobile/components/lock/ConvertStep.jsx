import { useState } from 'react';
import { ownPasswordSchema } from '../../../common/rules/accounts.js';
import { convertDevice, putOffConverting } from '../../stores/lockStore';
import { useSync } from '../../stores/syncStore';
import { Button, useLanguage } from '../ui';
import LockPage from './LockPage';
import SecretForm from './SecretForm';
import WayOut from './WayOut';

// For a sign-in from before devices were encrypted. Only the server can check the password, so it can wait for a signal.
const ConvertStep = ({ user }) => {
  const { t } = useLanguage();
  const isOnline = useSync((sync) => sync.isOnline);
  const [hasServerFailed, setServerFailed] = useState(false);
  const convert = (values) =>
    convertDevice(values).catch((refusal) => {
      setServerFailed(!refusal.fieldCodes);
      throw refusal;
    });

  return (
    <LockPage title={t('lock.convert.title')} intro={t('lock.convert.intro')} user={user}>
      <SecretForm
        schema={ownPasswordSchema}
        password={{ autoFocus: true }}
        label={t('lock.convert.submit')}
        onSubmit={convert}
      />
      {isOnline && !hasServerFailed ? (
        <WayOut />
      ) : (
        <Button variant="text" label={t('lock.notNow')} onPress={putOffConverting} />
      )}
    </LockPage>
  );
};

export default ConvertStep;
