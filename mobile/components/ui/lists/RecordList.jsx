import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useStableCallback } from '../../../hooks/useStableCallback';
import Card from '../layout/Card';
import Loaded from '../feedback/Loaded';
import LongList from './LongList';
import RecordCard from './RecordCard';
import Table from './Table';
import { usePullToRefresh } from '../screen/usePullToRefresh';

const MemoCard = memo(RecordCard);

// A long list: cards on a phone, a sortable table at desk width. Goes in a Screen with `scroll={false}`.
const RecordList = ({
  records = [],
  query,
  columns,
  card,
  keyOf,
  resultKey,
  onOpen,
  sort,
  onSort,
  onEndReached,
  onRefresh,
  header,
  empty,
  label,
}) => {
  const isWide = useIsWide();
  const refreshControl = usePullToRefresh(onRefresh);
  const stableOpen = useStableCallback(onOpen);
  const open = onOpen ? stableOpen : undefined;
  const top = header ? <View style={styles.header}>{header}</View> : null;

  const renderCard = useCallback(({ item }) => <MemoCard record={item} card={card} onOpen={open} />, [card, open]);

  const list = {
    data: records,
    query,
    keyExtractor: keyOf,
    resultKey,
    refreshControl,
    screenful: isWide ? 14 : 7,
    onEndReached,
  };

  if (!isWide || !columns) {
    return (
      <LongList
        {...list}
        renderItem={renderCard}
        header={top}
        empty={empty}
        style={styles.cards}
        contentContainerStyle={styles.cardsContent}
      />
    );
  }

  return (
    <View style={styles.desk}>
      {top}
      {records.length === 0 ? (
        <Card>{query ? <Loaded query={query}>{() => empty}</Loaded> : empty}</Card>
      ) : (
        <Table {...list} label={label} columns={columns} sort={sort} onSort={onSort} onOpen={open} />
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
});

export default RecordList;
