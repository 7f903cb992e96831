import { isConnected, useSync } from '../../stores/syncStore';
import { Badge, useLanguage } from '../ui';
import { percentOf } from './progress';

const lookOf = (sync) => {
  const { copy, receiving, unsent, held, problem } = sync;
  if (!isConnected(sync)) return ['offline', 'warning', 'cloud-offline-outline'];
  if (held.length > 0) return ['toReview', 'danger', 'alert-circle-outline'];
  if (problem) return ['notSynced', 'warning', 'sync-outline'];
  if (receiving || copy?.isComplete === false) return ['downloading', 'info', 'cloud-download-outline'];
  if (unsent.length > 0) return ['sending', 'info', 'cloud-upload-outline'];
  return [copy ? 'upToDate' : 'online', 'success', 'cloud-done-outline'];
};

// The state of this device in a word, for a header or a row that leads to /sync.
const SyncBadge = () => {
  const { t } = useLanguage();
  const sync = useSync();
  const [word, tone, icon] = lookOf(sync);
  const label = t(`sync.badge.${word}`, { percent: sync.copy && percentOf(sync.copy) });
  return <Badge tone={tone} icon={icon} label={label} />;
};

export default SyncBadge;
