import { FlatList } from 'react-native';
import { EmptyState, Loaded, useLanguage } from '../ui';

// The students that a `usePagedRead` of the register has found, as rows to pick from.
const StudentResults = ({ results: { query, records, onEndReached }, renderStudent, ...list }) => {
  const { t } = useLanguage();
  return (
    <FlatList
      data={records}
      renderItem={({ item }) => renderStudent(item)}
      initialNumToRender={9}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      ListEmptyComponent={
        <Loaded query={query}>{() => <EmptyState icon="search-outline" title={t('students.noMatches')} />}</Loaded>
      }
      {...list}
    />
  );
};

export default StudentResults;
