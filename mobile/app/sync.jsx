import { router } from 'expo-router';
import EarlierWork from '../components/lock/EarlierWork';
import FieldReadiness from '../components/sync/FieldReadiness';
import { useReviewCases } from '../components/sync/useReviewCases';
import SyncBadge from '../components/sync/SyncBadge';
import SyncProgress from '../components/sync/SyncProgress';
import WriteRows from '../components/sync/WriteRows';
import {
  ActionRow,
  Badge,
  Button,
  Card,
  describeError,
  Fact,
  Notice,
  notify,
  Rows,
  Screen,
  useAction,
  useLanguage,
} from '../components/ui';
import { refresh } from '../stores/register';
import { useSync } from '../stores/syncStore';

const HOUR = 3_600_000;

// How this device stands with the server.
const Sync = () => {
  const { t, format } = useLanguage();
  const { copy, unsent, problem, isOnline, isPersistent, expiresUnlessInstalled, install, clockOffset } = useSync();
  const toReview = useReviewCases().length;
  // Full storage has a notice of its own.
  const hasFailed = problem && isOnline && problem.code !== 'device_storage';
  const lastSync = copy?.syncedAt ? format.relative(Date.parse(copy.syncedAt) - clockOffset) : t('sync.never');

  const [syncNow, isBusy] = useAction(async () => {
    await refresh();
    const after = useSync.getState();
    if (after.problem) throw after.problem;
    if (after.copy?.isComplete !== false)
      notify.success(t(after.unsent.length > 0 ? 'files.stillSending' : 'sync.done'));
  });

  return (
    <Screen
      title={t('sync.title')}
      back="/settings"
      width="form"
      onRefresh={refresh}
      footer={<Button icon="sync-outline" label={t('sync.now')} loading={isBusy} onPress={syncNow} />}
    >
      {hasFailed && <Notice tone="danger" title={t('sync.failed')} message={describeError(problem)} />}
      <EarlierWork />
      <FieldReadiness />
      <SyncProgress />
      {Math.abs(clockOffset) > HOUR && <Notice tone="warning" icon="time-outline" message={t('sync.wrongClock')} />}
      <Card>
        <Fact label={t('field.status')}>
          <SyncBadge />
        </Fact>
        {copy && <Fact label={t('sync.last')} value={lastSync} />}
      </Card>
      {copy && (
        <Rows>
          <ActionRow
            icon="alert-circle-outline"
            title={t('review.title')}
            note={toReview === 0 && t('review.empty')}
            end={toReview > 0 && <Badge tone="danger" label={format.number(toReview)} />}
            onPress={() => router.push('/review')}
          />
        </Rows>
      )}
      {unsent.length > 0 && (
        <Card flush title={t('sync.waiting', { count: unsent.length })}>
          <WriteRows writes={unsent} atFirst={10} />
        </Card>
      )}
      {copy && install && (
        <Notice
          icon="download-outline"
          message={t('sync.field.whyInstall')}
          action={{ label: t('sync.field.install'), onPress: install }}
        />
      )}
      {copy && !isPersistent && !install && !expiresUnlessInstalled && (
        <Notice message={t('sync.field.mayBeCleared')} />
      )}
    </Screen>
  );
};

export default Sync;
