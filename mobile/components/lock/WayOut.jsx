import { useState } from 'react';
import { leaveLockedSession } from '../../stores/sessionStore';
import { Button, describeError, Notice, useAction, useLanguage } from '../ui';

// For a forgotten password, or another user.
const WayOut = () => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [leave, isLeaving] = useAction(() => leaveLockedSession().catch(setRefusal));
  if (!isOpen) return <Button variant="text" label={t('lock.forgot')} onPress={() => setOpen(true)} />;

  return (
    <>
      <Notice message={t('lock.forgotHint')} />
      <Button variant="outline" label={t('lock.toSignIn')} loading={isLeaving} onPress={leave} />
      {refusal && <Notice tone="danger" message={describeError(refusal)} />}
    </>
  );
};

export default WayOut;
