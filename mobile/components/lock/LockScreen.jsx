import { StatusBar } from 'expo-status-bar';
import { BackHandler, Modal } from 'react-native';
import { useLock } from '../../stores/lockStore';
import { useSession } from '../../stores/sessionStore';
import { useLanguage } from '../ui';
import Directed from '../ui/layout/Directed';
import ConvertStep from './ConvertStep';
import PinOffer from './PinOffer';
import UnlockStep from './UnlockStep';

// A modal, so that it also covers an open sheet and keeps the focus to itself.
const LockScreen = () => {
  const { t } = useLanguage();
  const { user, isLocked } = useSession();
  const offersPin = useLock((lock) => lock.offersPin);
  const hasPin = useLock((lock) => lock.hasPin);
  const Step = (isLocked && UnlockStep) || (offersPin ? PinOffer : ConvertStep);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      onRequestClose={BackHandler.exitApp}
    >
      <StatusBar style="light" />
      <Directed>{user && hasPin !== null && <Step user={user} />}</Directed>
    </Modal>
  );
};

export default LockScreen;
