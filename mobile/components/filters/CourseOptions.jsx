import { useState } from 'react';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { EmptyState, LongList, OptionRow, SearchBox, useLanguage } from '../ui';

// Every course, archived ones too, newest first. Years of them are too many to load at once.
const CourseOptions = ({ value, onPick }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const [search, setSearch] = useState('');
  const { query, records, resultKey, onEndReached } = usePagedRead('/courses', { search: search.trim() });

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
            note={format.parts(format.dateRange(course.startDate, course.endDate), nameOf(course.villageId))}
            checked={course.id === value}
            onPress={() => onPick(course.id)}
          />
        )}
        empty={<EmptyState icon="book-outline" title={t(search ? 'shell.noMatches' : 'shell.noOptions')} />}
      />
    </>
  );
};

export default CourseOptions;
