import { EmptyState, LongList, useLanguage } from '../ui';

// The students that a `usePagedRead` of the register has found, as rows to pick from.
const StudentResults = ({
  results: { query, records, resultKey, onEndReached },
  renderStudent,
  emptyAction,
  ...list
}) => {
  const { t } = useLanguage();
  return (
    <LongList
      data={records}
      query={query}
      renderItem={({ item }) => renderStudent(item)}
      resultKey={resultKey}
      screenful={9}
      onEndReached={onEndReached}
      empty={<EmptyState icon="search-outline" title={t('students.noMatches')} action={emptyAction} />}
      {...list}
    />
  );
};

export default StudentResults;
