import { router } from 'expo-router';
import NoMatches from '../../components/records/NoMatches';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import TeacherFilters, { TEACHER_FILTERS } from '../../components/teachers/TeacherFilters';
import { useTeacherRows } from '../../components/teachers/useTeacherRows';
import { EmptyState, RecordList, Screen, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { usePagedRead } from '../../hooks/usePagedRead';

// The teachers and their assistants.
const TeachersScreen = () => {
  const { t, format } = useLanguage();
  const { filters, setFilters, clearFilters, isFiltered, sorting } = useAddressFilters(TEACHER_FILTERS);
  const open = useOpenRecord('teachers');
  const { total, ...teachers } = usePagedRead('/teachers', filters);
  const rows = useTeacherRows();
  const add = useCan('edit') && { label: t('teachers.add'), icon: 'add', onPress: () => router.push('/teachers/new') };

  const empty = isFiltered ? (
    <NoMatches title={t('teachers.noMatches')} onClear={clearFilters} />
  ) : (
    <EmptyState
      icon="school-outline"
      title={t('teachers.empty')}
      message={add && t('teachers.emptyHint')}
      action={add}
    />
  );

  return (
    <Screen
      title={t('tabs.teachers')}
      subtitle={total !== undefined && t('teachers.count', { count: total, number: format.number(total) })}
      scroll={false}
      primaryAction={add}
    >
      <RecordList
        {...teachers}
        {...rows}
        {...sorting}
        label={t('tabs.teachers')}
        header={<TeacherFilters filters={filters} onChange={setFilters} onClear={clearFilters} />}
        empty={empty}
        onOpen={open}
      />
    </Screen>
  );
};

export default TeachersScreen;
