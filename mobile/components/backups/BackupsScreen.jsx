import { useRead } from '../../hooks/useRead';
import { Loaded, Screen, useLanguage } from '../ui';
import ArchiveCard from './ArchiveCard';
import SnapshotCard from './SnapshotCard';
import SnapshotList from './SnapshotList';

const WATCHING = { refetchInterval: ({ state }) => (state.data?.running ? 1000 : 60_000) };

// How the nightly snapshots are doing, and a full copy to take away.
const BackupsScreen = () => {
  const { t } = useLanguage();
  const query = useRead('/backups', {}, WATCHING);

  return (
    <Screen title={t('settings.backups')} back="/settings" width="form" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(status) => (
          <>
            <SnapshotCard status={status} onStarted={query.refetch} />
            <ArchiveCard />
            {status.snapshots.length > 0 && <SnapshotList snapshots={status.snapshots} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default BackupsScreen;
