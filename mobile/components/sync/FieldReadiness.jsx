import { useSync } from '../../stores/syncStore';
import { Card, Notice, ProgressBar, Text, useLanguage } from '../ui';
import { percentOf, progressOf } from './downloadProgress';

// Whether this device can be taken where there is no signal, and if not, why.
const FieldReadiness = () => {
  const { t } = useLanguage();
  const { storage, copy, isOnline, isInstalled } = useSync();

  if (storage && storage !== 'local') {
    return <Notice tone="warning" title={t('sync.field.notReady')} message={t(`sync.field.${storage}`)} />;
  }
  if (!copy) return null;
  if (!copy.isComplete) {
    const title = t('sync.field.downloading', { percent: percentOf(copy) });
    return (
      <Card title={title}>
        <ProgressBar value={progressOf(copy)} label={title} />
        <Text variant="note" tone="quiet">
          {t(isOnline ? 'sync.field.keepWorking' : 'sync.field.resumes')}
        </Text>
      </Card>
    );
  }
  if (!isInstalled) return <Notice title={t('sync.field.almost')} message={t('sync.field.installing')} />;
  return <Notice tone="success" title={t('sync.field.ready')} message={t('sync.field.readyMessage')} />;
};

export default FieldReadiness;
