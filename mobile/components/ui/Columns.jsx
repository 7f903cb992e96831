import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Box } from './elements';

// `start` beside `end` at desk width, `start` taking `ratio` times the room; one above the other on a phone.
const Columns = ({ start, end, ratio = 1 }) => {
  const isWide = useIsWide();
  return (
    <Box style={isWide ? styles.beside : styles.stack}>
      <Box style={[styles.stack, isWide && { flex: ratio }]}>{start}</Box>
      <Box style={[styles.stack, isWide && { flex: 1 }]}>{end}</Box>
    </Box>
  );
};

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.md },
});

export default Columns;
