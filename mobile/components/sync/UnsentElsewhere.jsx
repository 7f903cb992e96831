import { useSync } from '../../stores/syncStore';
import { useUnsentElsewhere } from '../../stores/unsentCount';
import { Notice, useLanguage } from '../ui';

// Tells of work that waits on this device out of this screen's reach, and how to reach it. With none, draws `children`.
const UnsentElsewhere = ({ children = null }) => {
  const { t } = useLanguage();
  const count = useUnsentElsewhere();
  const reason = useSync(({ storage }) => storage ?? 'signedOut');
  if (count === 0) return children;

  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('review.elsewhere.count', { count })}
      message={t(`review.elsewhere.${reason}`, { defaults: [{ scope: `sync.field.${reason}` }] })}
    />
  );
};

export default UnsentElsewhere;
