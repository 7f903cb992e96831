import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';

// Sets its children side by side, and wraps them when they don't fit.
const Row = ({ gap, spread, style, ...props }) => (
  <View {...props} style={[styles.row, gap !== undefined && { gap }, spread && styles.spread, style]} />
);

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});

export default Row;
