import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useRead } from '../../hooks/useRead';
import { ScreenGate, useLanguage } from '../ui';

// Reads the record of a `section` that the address names, for `children(record)`.
// The queries named in `parts` are waited for too, so that the record is drawn whole.
const RecordAtAddress = ({ section, title = `tabs.${section}`, back = `/${section}`, staysOpen, parts, children }) => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  // Without the lists, a village or specialty would read as left blank.
  const queries = {
    record: useRead(`/${section}/:id`, { id }),
    lists: useRead('/reference'),
    ...parts,
  };

  // The address of a record that was merged away becomes that of the one kept.
  const navigation = useNavigation();
  const keptId = queries.record.data?.id;
  useEffect(() => {
    if (keptId && keptId !== id) navigation.setParams({ id: keptId });
  }, [id, keptId, navigation]);

  const frame = { title: t(title), back, width: 'detail' };
  return (
    <ScreenGate frame={frame} queries={queries} staysOpen={staysOpen}>
      {({ record }) => children(record)}
    </ScreenGate>
  );
};

export default RecordAtAddress;
