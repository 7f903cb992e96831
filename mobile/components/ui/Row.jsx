import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Box } from './elements';

// Sets its children side by side, and wraps them when they don't fit.
const Row = ({ gap, spread, style, children, ...props }) => {
  const Host = Object.keys(props).length > 0 ? View : Box;
  return (
    <Host {...props} style={[styles.row, gap !== undefined && { gap }, spread && styles.spread, style]}>
      {children}
    </Host>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});

export default Row;
