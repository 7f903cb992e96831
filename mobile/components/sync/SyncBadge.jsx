import { useSync } from '../../stores/syncStore';
import { Badge, useLanguage } from '../ui';

// The state of this device in a word, for a header or a row that leads to /sync.
const SyncBadge = () => {
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  return <Badge tone={isOnline ? 'success' : 'warning'} label={t(isOnline ? 'sync.online' : 'sync.offline')} />;
};

export default SyncBadge;
