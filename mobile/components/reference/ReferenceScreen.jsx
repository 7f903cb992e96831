import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { allNames } from '../../../common/rules/reference.js';
import { holdsWords, nameKeyOfAll, searchWords } from '../../../common/rules/text.js';
import { cardSurface, sizes, space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import RequirePermission from '../accounts/RequirePermission';
import { canBeMerged } from '../places/likeNames';
import { referenceOptions } from '../places/referenceOptions';
import NeedsConnection from '../sync/NeedsConnection';
import { EmptyState, LongList, Screen, SearchBox, useIsWide, useLanguage } from '../ui';
import ItemRow from './ItemRow';
import ItemSheet from './ItemSheet';
import MergeSheet from './MergeSheet';

/** A list's items that match a search in any language, or else `filters`, in the order of the names that are shown. */
const listedItems = (reference, table, search, filters = {}) => {
  const words = searchWords(search);
  const isFiltered = (item) => Object.entries(filters).every(([name, value]) => item[name] === value);
  const isFound = (item) => holdsWords(nameKeyOfAll(allNames(item)), words);
  const items = reference[table].filter(search.trim() ? isFound : isFiltered);
  return referenceOptions(reference, items).map(({ value }) => reference.find(value));
};

// A reference list with search, add, rename and delete. `noun` picks its words; `filters` hold until a search is typed.
const ReferenceScreen = ({
  table,
  noun = table,
  filters,
  newItem = {},
  parentField,
  noteOf,
  opener,
  header,
  searchLabel,
  emptyAction,
  ...screen
}) => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState(null);
  const [merged, setMerged] = useState(null);
  const isSearching = Boolean(search.trim());
  const reference = useReference();
  const addAction = { label: t(`reference.add.${noun}`), icon: 'add', onPress: () => setEdited(newItem) };

  const empty = isSearching ? (
    <EmptyState icon="search-outline" title={t('shell.noMatches')} />
  ) : (
    <EmptyState
      icon="list-outline"
      title={t(`reference.empty.${noun}`)}
      message={t(`reference.purpose.${table}`)}
      action={emptyAction ?? addAction}
    />
  );

  return (
    <RequirePermission permission="administer">
      <Screen
        title={t(`reference.title.${table}`)}
        back="/settings"
        width="detail"
        scroll={false}
        primaryAction={addAction}
        {...screen}
      >
        <View style={[styles.page, !isWide && styles.clearOfButton]}>
          <NeedsConnection />
          <SearchBox value={search} onChange={setSearch} placeholder={searchLabel ?? t('actions.search')} />
          {!isSearching && header}
          <LongList
            data={listedItems(reference, table, search, filters)}
            renderItem={({ item, index }) => (
              <>
                {index > 0 && <Divider style={styles.separator} />}
                <ItemRow
                  table={table}
                  item={item}
                  note={noteOf?.(item, isSearching)}
                  onOpen={opener?.(item)}
                  onRename={() => setEdited(item)}
                  onMerge={canBeMerged(item) && (() => setMerged(item))}
                />
              </>
            )}
            screenful={14}
            query={reference.query}
            empty={empty}
            style={styles.list}
          />
        </View>
        {edited && (
          <ItemSheet
            table={table}
            item={edited}
            title={edited.id ? t('actions.rename') : addAction.label}
            parentField={parentField}
            onClose={() => setEdited(null)}
          />
        )}
        {merged && <MergeSheet table={table} item={merged} onClose={() => setMerged(null)} />}
      </Screen>
    </RequirePermission>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
  clearOfButton: { paddingBottom: sizes.floatingButton + space.xl },
  list: { ...cardSurface, flexGrow: 0 },
  separator: { height: 1, marginHorizontal: space.lg },
});

export default ReferenceScreen;
