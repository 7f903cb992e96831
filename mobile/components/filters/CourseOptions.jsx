import { useState } from 'react';
import { usePagedRead } from '../../hooks/usePagedRead';
import { EmptyState, LongList, OptionRow, SearchBox, useLanguage } from '../ui';

// The courses that meet `filters`, newest first, each with its dates and `detailOf(course)`.
// Years of them are too many to load at once.
const CourseOptions = ({ filters, value, header, detailOf, onPick }) => {
  const { t, format } = useLanguage();
  const [search, setSearch] = useState('');
  const { query, records, resultKey, onEndReached } = usePagedRead('/courses', { ...filters, search: search.trim() });

  return (
    <>
      <SearchBox value={search} maxLength={100} onChange={setSearch} />
      <LongList
        data={records}
        query={query}
        resultKey={resultKey}
        screenful={10}
        onEndReached={onEndReached}
        renderItem={({ item: course }) => (
          <OptionRow
            label={course.title}
            note={format.parts(format.dateRange(course.startDate, course.endDate), detailOf(course))}
            checked={course.id === value}
            onPress={() => onPick(course.id)}
          />
        )}
        header={!search && header}
        empty={<EmptyState icon="book-outline" title={t(search ? 'shell.noMatches' : 'shell.noOptions')} />}
      />
    </>
  );
};

export default CourseOptions;
