import { View } from 'react-native';
import { isConnected, useSync } from '../../stores/syncStore';
import { Card, ProgressBar, Text, useLanguage } from '../ui';
import { describeTimeLeft, percentOf, progressOf } from './progress';

const Transfer = ({ title, share, left, msLeft, note }) => {
  const { t } = useLanguage();
  const timeLeft = useSync(isConnected) && describeTimeLeft(t, msLeft);
  return (
    <Card title={title}>
      <ProgressBar value={share} label={title} />
      <View>
        <Text>{left}</Text>
        {Boolean(timeLeft) && <Text>{t('sync.progress.timeLeft', { time: timeLeft })}</Text>}
      </View>
      {Boolean(note) && (
        <Text variant="note" tone="quiet">
          {note}
        </Text>
      )}
    </Card>
  );
};

// What is being sent and downloaded: how many are left, and about how long.
const SyncProgress = () => {
  const { t, format } = useLanguage();
  const sync = useSync();
  const { copy, sending, receiving } = sync;
  const downloadNote = t(isConnected(sync) || copy?.isComplete ? 'sync.field.keepWorking' : 'sync.field.resumes');

  return (
    <>
      {sending && isConnected(sync) && (
        <Transfer
          title={t('sync.progress.sending')}
          share={sending.done / (sending.done + sending.left)}
          left={t('sync.progress.changesLeft', { number: format.number(sending.left) })}
          msLeft={sending.msLeft}
        />
      )}
      {copy && (receiving || !copy.isComplete) && (
        <Transfer
          title={t(copy.isComplete ? 'sync.progress.catchingUp' : 'sync.field.downloading', {
            percent: percentOf(copy),
          })}
          share={progressOf(copy)}
          left={
            receiving
              ? t('sync.progress.recordsLeft', { number: format.number(receiving.left) })
              : t('sync.progress.starting')
          }
          msLeft={receiving?.msLeft}
          note={downloadNote}
        />
      )}
    </>
  );
};

export default SyncProgress;
