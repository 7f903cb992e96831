import { useRead } from '../../hooks/useRead';
import { Loaded, Screen, useLanguage } from '../ui';
import ArchiveCard from './ArchiveCard';
import KeyCard from './KeyCard';
import SnapshotCard from './SnapshotCard';
import SnapshotList from './SnapshotList';

const WATCHING = { refetchInterval: ({ state }) => (state.data?.running ? 1000 : 60_000) };

// The recovery key, how the nightly snapshots are doing and, once it would be encrypted, a full copy to take away.
const BackupsScreen = () => {
  const { t } = useLanguage();
  const query = useRead('/backups', {}, WATCHING);

  return (
    <Screen title={t('settings.backups')} back="/settings" width="form" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(status) => (
          <>
            <KeyCard isStored={status.encrypted} />
            <SnapshotCard status={status} onStarted={query.refetch} />
            {status.encrypted && <ArchiveCard />}
            {status.snapshots.length > 0 && <SnapshotList snapshots={status.snapshots} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default BackupsScreen;
