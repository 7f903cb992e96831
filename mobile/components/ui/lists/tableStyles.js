import { StyleSheet } from 'react-native';
import { sizes, space } from '../../../config/theme';

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  cell: {
    minHeight: sizes.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: 10,
    outlineOffset: -2,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
