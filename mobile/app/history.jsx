import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { toDate } from '../../common/locales/format.js';
import { daysAfter, isCalendarDate } from '../../common/rules/dates.js';
import RequirePermission from '../components/accounts/RequirePermission';
import EntryCard from '../components/history/EntryCard';
import HistoryFilters from '../components/history/HistoryFilters';
import { EmptyState, LongList, Screen, useLanguage } from '../components/ui';
import { space } from '../config/theme';
import { useAddressFilters } from '../hooks/useAddressFilters';
import { usePagedRead } from '../hooks/usePagedRead';

// Entries show in the device's time, so a day starts at the device's midnight.
const startOf = (date, daysLater = 0) =>
  isCalendarDate(date) ? toDate(daysAfter(date, daysLater)).toISOString() : undefined;

const History = () => {
  const { t } = useLanguage();
  const { filters, setFilters, isFiltered } = useAddressFilters(
    ['userId', 'action', 'entity', 'from', 'to'],
    ['studentId', 'courseId', 'batch'],
  );
  const { studentId, courseId, from, to, ...asked } = filters;
  const section = (studentId && '/students') || (courseId && '/courses');
  const id = studentId ?? courseId;
  const { query, records, onEndReached } = usePagedRead(
    section ? `${section}/:id/history` : '/history',
    { ...asked, id, from: startOf(from), before: startOf(to, 1) },
    { staleTime: 0 },
  );
  const openBatch = useCallback(
    (batch) => router.push({ pathname: '/history', params: { batch, ...(courseId && { courseId }) } }),
    [courseId],
  );

  return (
    <Screen
      title={t('history.title')}
      subtitle={section && records[0]?.[studentId ? 'studentName' : 'courseTitle']}
      back={section ? `${section}/${id}` : '/settings'}
      width="form"
      scroll={false}
    >
      <LongList
        screenful={6}
        tabIndex={0}
        data={records}
        query={query}
        renderItem={({ item }) => <EntryCard entry={item} shownId={id} onOpenBatch={openBatch} />}
        header={
          section || filters.batch ? null : (
            <View style={styles.filters}>
              <HistoryFilters filters={filters} onChange={setFilters} />
            </View>
          )
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={t(isFiltered ? 'history.noMatches' : 'history.empty')}
            message={t('history.emptyMessage')}
          />
        }
        onEndReached={onEndReached}
        style={styles.list}
        contentContainerStyle={styles.entries}
      />
    </Screen>
  );
};

// The history of a student, of a course or, for an administrator, of everything.
const HistoryScreen = () => {
  const { studentId, courseId } = useLocalSearchParams();
  return (
    <RequirePermission permission={studentId || courseId ? 'read' : 'administer'}>
      <History />
    </RequirePermission>
  );
};

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
  entries: { paddingHorizontal: space.lg, paddingTop: space.md },
  filters: { marginBottom: space.md },
});

export default HistoryScreen;
