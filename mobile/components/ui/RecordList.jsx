import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { cardSurface, sizes, space } from '../../config/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useStableCallback } from '../../hooks/useStableCallback';
import Card from './Card';
import ColumnHeads from './ColumnHeads';
import Loaded from './Loaded';
import RecordCard from './RecordCard';
import RecordRow from './RecordRow';
import Spinner from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';

const MemoCard = memo(RecordCard);
const MemoRow = memo(RecordRow);

const idOf = (record) => record.id;

// A long list: cards on a phone, a sortable table at desk width. Goes in a Screen with `scroll={false}`.
const RecordList = ({
  records = [],
  query,
  columns,
  card,
  keyOf = idOf,
  onOpen,
  sort,
  onSort,
  onEndReached,
  loadingMore,
  onRefresh,
  header,
  empty,
  label,
}) => {
  const isWide = useIsWide();
  const refreshControl = usePullToRefresh(onRefresh);
  const stableOpen = useStableCallback(onOpen);
  const open = onOpen ? stableOpen : undefined;
  const placeholder = query ? <Loaded query={query}>{() => empty}</Loaded> : empty;
  const top = header ? <View style={styles.header}>{header}</View> : null;

  const list = {
    data: records,
    keyExtractor: keyOf,
    refreshControl,
    initialNumToRender: isWide ? 14 : 9,
    maxToRenderPerBatch: isWide ? 10 : 5,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled',
    onEndReached: () => records.length > 0 && !loadingMore && onEndReached?.(),
    ListFooterComponent: loadingMore ? <Spinner aria-hidden style={styles.more} /> : null,
  };

  if (!isWide || !columns) {
    return (
      <FlatList
        {...list}
        renderItem={({ item }) => <MemoCard record={item} card={card} onOpen={open} />}
        ListHeaderComponent={top}
        ListEmptyComponent={<View>{placeholder}</View>}
        style={styles.cards}
        contentContainerStyle={styles.cardsContent}
      />
    );
  }

  return (
    <View style={styles.desk}>
      {top}
      {records.length === 0 ? (
        <Card>{placeholder}</Card>
      ) : (
        <View role="table" aria-label={label} style={styles.table}>
          <ColumnHeads columns={columns} sort={sort} onSort={onSort} />
          <FlatList
            {...list}
            role="rowgroup"
            tabIndex={onOpen ? undefined : 0}
            renderItem={({ item }) => <MemoRow record={item} columns={columns} onOpen={open} />}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  // Runs to the screen's edges, so that the cards' shadows aren't cut.
  cards: { marginHorizontal: -space.lg },
  cardsContent: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: sizes.floatingButton + space.xl },
  desk: { flex: 1, paddingTop: space.xs, paddingBottom: space.xl },
  table: { ...cardSurface, flexShrink: 1, overflow: 'hidden' },
  more: { padding: space.lg },
});

export default RecordList;
