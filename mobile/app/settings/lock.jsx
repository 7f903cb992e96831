import LockTimeCard from '../../components/lock/LockTimeCard';
import PinRows from '../../components/lock/PinRows';
import { Button, Notice, Screen, useLanguage } from '../../components/ui';
import { useCan } from '../../hooks/useCan';
import { lockSession, useSession } from '../../stores/sessionStore';

// Anyone's own PIN, and an administrator's time to lock.
const Lock = () => {
  const { t } = useLanguage();
  const { ringId, isUnconverted } = useSession();
  const mayAdminister = useCan('administer');
  const standing = (ringId && 'intro') || (isUnconverted ? 'notYet' : 'onlineOnly');
  const lockNow = <Button icon="lock-closed-outline" label={t('lock.settings.lockNow')} onPress={lockSession} />;

  return (
    <Screen title={t('lock.settings.title')} back="/settings" width="form" footer={!isUnconverted && lockNow}>
      <Notice message={t(`lock.settings.${standing}`)} />
      {Boolean(ringId) && <PinRows />}
      {mayAdminister && <LockTimeCard />}
    </Screen>
  );
};

export default Lock;
