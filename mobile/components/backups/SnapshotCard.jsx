import { useAction } from '../../hooks/useAction';
import { send } from '../../stores/register';
import { Card, Notice, Text, useLanguage } from '../ui';

const headlineOf = ({ running, failure, kept, due, snapshots: [last] }, t, format) => {
  if (kept === 0) return { tone: 'warning', title: t('backups.off'), message: t('backups.offMessage') };
  if (running) return { icon: 'time-outline', title: t('backups.running'), message: t('backups.runningMessage') };
  if (failure) {
    const title = t('backups.failed', { when: format.relative(failure.at) });
    return { tone: 'danger', title, message: t(`backups.reason.${failure.reason}`) };
  }
  if (!last) return { title: t('backups.none'), message: t('backups.noneMessage') };
  return {
    tone: due ? 'warning' : 'success',
    title: t('backups.last', { when: format.relative(last.createdAt) }),
    message: format.dateTime(last.createdAt),
  };
};

// The last nightly snapshot, or why there is none.
const SnapshotCard = ({ status, onStarted }) => {
  const { t, format } = useLanguage();
  const [start, isStarting] = useAction(() => send('post', '/backups/snapshots').then(() => onStarted()));
  const { due, running, failure, kept, folder, snapshots } = status;
  const startAction = { label: t(failure ? 'actions.retry' : 'backups.takeNow'), loading: isStarting, onPress: start };
  const faults = ['lostFiles', 'damagedFiles'].filter((fault) => snapshots[0]?.[fault] > 0);

  return (
    <Card title={t('backups.nightly')}>
      <Notice {...headlineOf(status, t, format)} action={due && !running ? startAction : null} />
      {faults.map((fault) => (
        <Notice
          key={fault}
          tone="warning"
          message={t(`backups.${fault}`, { total: format.number(snapshots[0][fault]) })}
        />
      ))}
      {kept > 0 && (
        <Text selectable variant="note" tone="quiet">
          {t('backups.schedule', { count: kept })}
          {'\n'}
          {format.isolated(folder)}
        </Text>
      )}
    </Card>
  );
};

export default SnapshotCard;
