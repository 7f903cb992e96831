import { EmptyState, Loaded, LongList, useLanguage } from '../ui';

// The students that a `usePagedRead` of the register has found, as rows to pick from.
const StudentResults = ({ results: { query, records, resultKey, onEndReached }, renderStudent, ...list }) => {
  const { t } = useLanguage();
  return (
    <LongList
      data={records}
      renderItem={({ item }) => renderStudent(item)}
      resultKey={resultKey}
      screenful={9}
      onEndReached={onEndReached}
      empty={
        <Loaded query={query}>{() => <EmptyState icon="search-outline" title={t('students.noMatches')} />}</Loaded>
      }
      {...list}
    />
  );
};

export default StudentResults;
