import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import Icon from './Icon';
import { inputStyles } from './inputStyles';
import SystemPicker from './SystemPicker';

// The browser's own select, dressed like the other inputs.
const SelectControl = ({ invalid, ...picker }) => (
  <View style={[inputStyles.box, invalid && inputStyles.invalid]}>
    <SystemPicker
      {...picker}
      aria-invalid={invalid}
      style={[
        inputStyles.value,
        styles.select,
        !picker.chosen && styles.unset,
        picker.disabled && inputStyles.disabled,
      ]}
    />
    <Icon name="chevron-down" size={18} style={styles.chevron} />
  </View>
);

const styles = StyleSheet.create({
  select: {
    appearance: 'none',
    paddingEnd: space.xxl,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    cursor: 'pointer',
    textOverflow: 'ellipsis',
  },
  unset: { color: colors.quiet },
  chevron: { position: 'absolute', end: space.md, pointerEvents: 'none' },
});

export default SelectControl;
