import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTextLarge, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';

// Equal columns: `columns` on a phone (one when its text is large), `wideColumns` at desk width.
const Grid = ({ columns = 2, wideColumns = 4, children }) => {
  const narrowColumns = isTextLarge ? 1 : columns;
  const width = `${100 / (useIsWide() ? wideColumns : narrowColumns)}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});

export default Grid;
