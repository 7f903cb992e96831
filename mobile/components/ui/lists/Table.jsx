import { isValidElement, memo, useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cardSurface, colors, sizes, space, textScale } from '../../../config/theme';
import Touchable from '../buttons/Touchable';
import Icon from '../text/Icon';
import Text from '../text/Text';
import { wordWidth } from '../text/wordWidth';
import LongList from './LongList';

const CELL_PADDING = space.sm;
const SORT_ICON = 14;
// A badge with an icon and a word of twelve letters.
const ELEMENT_WIDTH = 112;
// Anything longer is an address, which may wrap.
const LONGEST_WORD = 240 * textScale;

const contentOf = ({ key, render }, record) => (render ? render(record) : record[key]) ?? '–';

const leastWidthOf = (column, records) => {
  const { elementWidth = ELEMENT_WIDTH } = column;
  const widthOf = (content) =>
    isValidElement(content) ? elementWidth * textScale : Math.min(wordWidth(content, 'note'), LONGEST_WORD);
  const heading = wordWidth(column.title, 'badge') + (column.sortable ? SORT_ICON + space.xs : 0);
  const contents = new Set(records.map((record) => contentOf(column, record)));
  return Math.max(heading, ...[...contents].map(widthOf)) + 2 * CELL_PADDING;
};

// Pressing a sortable column sorts by it, and pressing it again reverses the order.
const Heads = ({ columns, sort, onSort }) => (
  <View role="row" style={styles.row}>
    {columns.map(({ key, title, size, sortable }) => {
      const isSorted = sort?.key === key;
      const [order, arrow] = sort?.descending ? ['descending', 'arrow-down'] : ['ascending', 'arrow-up'];
      return (
        <View key={key} role="columnheader" aria-sort={isSorted ? order : undefined} style={size}>
          <Touchable
            onPress={sortable && (() => onSort({ key, descending: isSorted && !sort.descending }))}
            style={styles.cell}
          >
            <Text variant="badge" tone={isSorted ? 'text' : 'quiet'} style={styles.text}>
              {title}
            </Text>
            {sortable && (
              <Icon name={isSorted ? arrow : 'swap-vertical'} size={SORT_ICON} tone={isSorted ? 'primary' : 'pale'} />
            )}
          </Touchable>
        </View>
      );
    })}
  </View>
);

const RecordRow = ({ record, columns, onOpen }) => (
  <Touchable role="row" onPress={onOpen && (() => onOpen(record))} style={[styles.row, styles.record]}>
    {columns.map((column, index) => {
      const content = contentOf(column, record);
      return (
        <View key={column.key} role="cell" style={column.size}>
          <View style={[styles.cell, styles.wrapping]}>
            {isValidElement(content) ? (
              content
            ) : (
              <Text variant={index === 0 ? 'label' : 'note'} style={styles.text}>
                {content}
              </Text>
            )}
            {column.badge?.(record)}
          </View>
        </View>
      );
    })}
  </Touchable>
);
const MemoRow = memo(RecordRow);

// A RecordList at desk width. Columns share the room by their `flex`, but none gets less than its longest word needs.
// When those needs are more than the room, the table scrolls sideways.
const Table = ({ label, columns, sort, onSort, onOpen, ...list }) => {
  // As text, so that new records with the same needs draw no row again.
  const needs = useMemo(() => columns.map((column) => leastWidthOf(column, list.data)).join(), [columns, list.data]);
  const sized = useMemo(() => {
    const widths = needs.split(',').map(Number);
    return columns.map((column, index) => ({ ...column, size: { flex: column.flex ?? 1, minWidth: widths[index] } }));
  }, [columns, needs]);
  const minWidth = sized.reduce((sum, { size }) => sum + size.minWidth, 2 * space.sm);
  const renderItem = useCallback(
    ({ item }) => <MemoRow record={item} columns={sized} onOpen={onOpen} />,
    [onOpen, sized],
  );

  return (
    <ScrollView horizontal style={styles.card} contentContainerStyle={[styles.whole, { minWidth }]}>
      <View role="table" aria-label={label} style={styles.whole}>
        <Heads columns={sized} sort={sort} onSort={onSort} />
        <LongList {...list} renderItem={renderItem} role="rowgroup" tabIndex={onOpen ? undefined : 0} />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 0 },
  whole: { width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  record: { borderTopWidth: 1, borderTopColor: colors.line, outlineOffset: -2 },
  cell: {
    minHeight: sizes.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: CELL_PADDING,
    outlineOffset: -2,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  text: { flexShrink: 1 },
});

export default Table;
