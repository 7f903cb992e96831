import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { hasVillages } from '../places/villageSearch';
import { Notice, useLanguage } from '../ui';

// Warns, before anything is typed, that the form cannot be completed yet.
const MissingLists = () => {
  const { t } = useLanguage();
  const reference = useReference();
  const mayAdd = useCan('administer');
  const lacksVillages = !hasVillages(reference);
  if (!reference.query.data || (!lacksVillages && reference.specialties.length > 0)) return null;

  const openList = () => router.push(lacksVillages ? '/settings/regions' : '/settings/specialties');
  return (
    <Notice
      tone="warning"
      message={t('students.listsMissing')}
      action={mayAdd && { label: t('actions.add'), onPress: openList }}
    />
  );
};

export default MissingLists;
