import { StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Icon from '../text/Icon';
import IconButton from '../buttons/IconButton';
import { inputStyles } from '../forms/inputStyles';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// Looks like an input and opens a chooser. Goes inside a Field.
const PickerBox = ({ label, text, placeholder, icon = 'chevron-down', invalid, disabled, onClear, ...props }) => {
  const { t } = useLanguage();
  const isClearable = Boolean(text && onClear) && !disabled;
  return (
    <View style={[inputStyles.box, invalid && inputStyles.invalid, disabled && inputStyles.disabled]}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        aria-haspopup="dialog"
        disabled={disabled}
        style={styles.opener}
        {...props}
      >
        <Text tone={text ? 'text' : 'quiet'} style={styles.text}>
          {text || (placeholder ?? t('shell.choose'))}
        </Text>
        {!isClearable && <Icon name={icon} size={18} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size={20}
          tone="quiet"
          label={t('shell.removeNamed', { name: text })}
          onPress={onClear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  text: { flex: 1, fontSize: 16 },
});

export default PickerBox;
