import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';

// `start` beside `end` at desk width, `start` taking `ratio` times the room; one above the other on a phone.
const Columns = ({ start, end, ratio = 1 }) => {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.beside : styles.stack}>
      <View style={[styles.stack, isWide && { flex: ratio }]}>{start}</View>
      <View style={[styles.stack, isWide && { flex: 1 }]}>{end}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.md },
});

export default Columns;
