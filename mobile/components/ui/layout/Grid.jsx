import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, textScale } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';

// Enlarged text and a zoomed page both leave fewer letters to a line than the smallest phone has.
const LEAST_WIDTH = 300;

// Equal columns: `columns` on a phone (one when its text is large), `wideColumns` at desk width.
const Grid = ({ columns = 2, wideColumns = 4, children }) => {
  const narrowColumns = useWindowDimensions().width / textScale < LEAST_WIDTH ? 1 : columns;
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
