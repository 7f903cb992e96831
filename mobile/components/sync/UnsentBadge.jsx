import { Badge, useLanguage } from '../ui';

// Marks a row that the server doesn't have yet. Show it when `useUnsent` says so.
const UnsentBadge = ({ iconOnly }) => {
  const { t } = useLanguage();
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('sync.unsent')} iconOnly={iconOnly} />;
};

export default UnsentBadge;
