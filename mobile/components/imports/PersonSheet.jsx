import { useState } from 'react';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import { EmptyState, LongList, OptionRow, SearchBox, Sheet, useLanguage } from '../ui';

// The registered student whom a row is.
const PersonSheet = ({ onPick, onClose }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [search, setSearch] = useState('');
  const { records, ...paging } = usePagedRead('/students', { search: search.trim() });

  return (
    <Sheet tall title={t('imports.choice.someone')} scroll={false} onClose={onClose}>
      <SearchBox value={search} maxLength={100} onChange={setSearch} />
      <LongList
        data={records}
        query={paging.query}
        resultKey={paging.resultKey}
        screenful={10}
        onEndReached={paging.onEndReached}
        renderItem={({ item }) => (
          <OptionRow label={item.fullName} note={identityOf(reference, format, item)} onPress={() => onPick(item.id)} />
        )}
        empty={<EmptyState icon="people-outline" title={t('shell.noMatches')} />}
      />
    </Sheet>
  );
};

export default PersonSheet;
