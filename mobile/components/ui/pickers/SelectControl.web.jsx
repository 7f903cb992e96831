import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Icon from '../text/Icon';
import { inputStyles } from '../forms/inputStyles';
import SystemPicker from './SystemPicker';

// The browser's own select, dressed like the other inputs.
const SelectControl = ({ invalid, ...picker }) => {
  // The picker's styles are resolved without the writing direction, so `paddingEnd` would not mirror.
  const chevronSide = useLanguage().isRtl ? 'paddingLeft' : 'paddingRight';
  return (
    <View style={[inputStyles.box, invalid && inputStyles.invalid]}>
      <SystemPicker
        {...picker}
        aria-invalid={invalid}
        style={[
          inputStyles.value,
          styles.select,
          { [chevronSide]: space.xxl },
          !picker.chosen && styles.unset,
          picker.disabled && inputStyles.disabled,
        ]}
      />
      <Icon name="chevron-down" size={18} style={styles.chevron} />
    </View>
  );
};

const styles = StyleSheet.create({
  select: {
    appearance: 'none',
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
