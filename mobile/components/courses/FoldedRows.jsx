import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useShowMore } from '../records/useShowMore';
import { Rows, SearchBox, Text } from '../ui';

export const FOLDED_ROWS = 6;

// A card that starts with a few rows, so that what lies below stays within reach. `total` and `onMore` are useShowMore's.
const FoldedRows = ({ items, total, onMore, renderRow, emptyMessage, search, children }) => {
  const [shown, showMore] = useShowMore(items, FOLDED_ROWS, { total, onMore });

  return (
    <Rows>
      {children}
      {search && <SearchBox {...search} style={styles.search} />}
      {shown.map(renderRow)}
      {items.length === 0 && (
        <Text tone="quiet" center style={styles.empty}>
          {emptyMessage}
        </Text>
      )}
      {showMore}
    </Rows>
  );
};

const styles = StyleSheet.create({ search: { margin: space.md }, empty: { padding: space.xl } });

export default FoldedRows;
