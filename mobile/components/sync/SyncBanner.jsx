import { useLanguage } from '../../stores/languageStore';
import { useSync } from '../../stores/syncStore';
import Notice from '../ui/Notice';

const SyncBanner = () => {
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  return isOnline ? null : <Notice tone="warning" message={t('sync.offline')} />;
};

export default SyncBanner;
