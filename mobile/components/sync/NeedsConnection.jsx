import { useSync } from '../../stores/syncStore';
import { Notice, useLanguage } from '../ui';

// Goes above a task that cannot wait in the queue, and says so while there is no signal.
const NeedsConnection = () => {
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  return !isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={t('forms.needsConnection')} />;
};

export default NeedsConnection;
