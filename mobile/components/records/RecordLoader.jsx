import { useLocalSearchParams } from 'expo-router';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { describeError, EmptyState, Screen, useLanguage, WaitingScreen } from '../ui';

// Reads the record that the address names, for `children(record)`. A form `outlives` its record, to keep what was typed.
const RecordLoader = ({ section, outlives, children }) => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const query = useRead(`/${section}/:id`, { id });
  // Without the lists, a village or specialty would read as left blank.
  const lists = useReference().query;
  const isGone = query.error?.code === 'not_found';
  if (query.data && lists.data && (outlives || !isGone)) return children(query.data);

  const frame = { title: t(`tabs.${section}`), back: `/${section}`, width: 'detail' };
  if (!isGone) return <WaitingScreen {...frame} query={query.data ? lists : query} />;
  return (
    <Screen {...frame}>
      <EmptyState icon="search-outline" title={describeError(query.error)} />
    </Screen>
  );
};

export default RecordLoader;
