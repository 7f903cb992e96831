import { useLocalSearchParams } from 'expo-router';
import { useRead } from '../../hooks/useRead';
import { ScreenLoader, useLanguage } from '../ui';
import { listedRecord } from './listedRecord';

// Reads the record of a `section` that the address names, for `children(record)`.
const RecordLoader = ({ section, opensOnListed, staysOpen, children }) => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const placeholderData = opensOnListed ? () => listedRecord(section, id) : undefined;
  // Without the lists, a village or specialty would read as left blank.
  const queries = {
    record: useRead(`/${section}/:id`, { id }, { placeholderData }),
    lists: useRead('/reference'),
  };
  const frame = { title: t(`tabs.${section}`), back: `/${section}`, width: 'detail' };
  return (
    <ScreenLoader frame={frame} queries={queries} staysOpen={staysOpen}>
      {({ record }) => children(record)}
    </ScreenLoader>
  );
};

export default RecordLoader;
