import { router } from 'expo-router';
import NoMatches from '../../components/records/NoMatches';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import StudentFilters, { STUDENT_FILTERS, studentListOf } from '../../components/students/StudentFilters';
import { useStudentRows } from '../../components/students/useStudentRows';
import { EmptyState, RecordList, Screen, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { useDownload } from '../../hooks/useDownload';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';

// Everyone in the register, to search, filter and export.
const StudentsScreen = () => {
  const { t, format } = useLanguage();
  const mayEdit = useCan('edit');
  const { nameOf } = useReference();
  const { filters, setFilters, clearFilters, isFiltered, sorting } = useAddressFilters(STUDENT_FILTERS);
  const open = useOpenRecord('students');
  const { total, ...students } = usePagedRead(...studentListOf(filters));
  const rows = useStudentRows();
  const [download, isExporting] = useDownload();

  const add = mayEdit && { label: t('students.add'), icon: 'add', onPress: () => router.push('/students/new') };
  const actions = [
    mayEdit && { label: t('actions.import'), icon: 'push-outline', onPress: () => router.push('/import/students') },
    {
      label: t('actions.exportSpreadsheet'),
      icon: 'download-outline',
      loading: isExporting,
      disabled: !total,
      onPress: () => download('/students/export.xlsx', filters),
    },
  ];
  const count = total !== undefined && t('students.count', { count: total, number: format.number(total) });
  const empty = isFiltered ? (
    <NoMatches title={t('students.noMatches')} onClear={clearFilters} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t(mayEdit ? 'students.empty' : 'students.emptyForViewer')}
      message={mayEdit && t('students.emptyHint')}
      action={add}
    />
  );

  return (
    <Screen
      title={t('tabs.students')}
      subtitle={format.parts(count, nameOf(filters.regionId))}
      scroll={false}
      actions={actions}
      primaryAction={add}
    >
      <RecordList
        {...students}
        {...rows}
        {...sorting}
        label={t('tabs.students')}
        header={<StudentFilters filters={filters} onChange={setFilters} onClear={clearFilters} />}
        empty={empty}
        onOpen={open}
      />
    </Screen>
  );
};

export default StudentsScreen;
