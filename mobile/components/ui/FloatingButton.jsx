import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { sizes, space } from '../../config/theme';
import { memoBesides } from './memoBesides';

// A screen's main action on a phone.
const FloatingButton = ({ icon = 'add', label, loading, disabled, onPress }) => (
  <FAB
    icon={icon}
    accessibilityLabel={label}
    loading={loading}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: { position: 'absolute', end: space.lg, bottom: space.lg, borderRadius: sizes.floatingButton / 2 },
});

export default memoBesides('onPress', FloatingButton);
