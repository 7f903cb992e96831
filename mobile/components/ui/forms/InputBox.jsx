import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { isRightToLeft } from '../../../../common/locales/index.js';
import { colors, shadows, sizes, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Icon from '../text/Icon';
import { inputStyles } from './inputStyles';

// The outlined box that every typed input shares. `language` is that of its text, when not the screen's.
const InputBox = ({ icon, end, invalid, disabled, multiline, language, onFocus, onBlur, style, ...props }) => {
  const isRtl = useLanguage((screen) => isRightToLeft(language ?? screen.language));
  const [isFocused, setFocused] = useState(false);

  const track = (focused, listener) => (event) => {
    setFocused(focused);
    listener?.(event);
  };

  return (
    <View
      style={[
        inputStyles.box,
        isFocused && styles.focused,
        invalid && inputStyles.invalid,
        disabled && inputStyles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} style={styles.icon} />}
      <View style={styles.slot}>
        <TextInput
          aria-invalid={invalid}
          readOnly={disabled}
          multiline={multiline}
          placeholderTextColor={colors.quiet}
          onFocus={track(true, onFocus)}
          onBlur={track(false, onBlur)}
          // Unlike Text, an input takes left and right literally on every platform.
          style={[
            inputStyles.value,
            styles.input,
            { textAlign: isRtl ? 'right' : 'left' },
            multiline ? styles.multiline : styles.oneLine,
          ]}
          {...props}
        />
      </View>
      {end}
    </View>
  );
};

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary, boxShadow: shadows.focus },
  icon: { marginStart: space.md, marginEnd: -space.xs },
  slot: { flex: 1, minHeight: sizes.touch, flexDirection: 'row' },
  input: { outlineWidth: 0 },
  // Contained, so that a browser lays out nothing else for a typed letter. A shorter line would clip the dots of ي.
  oneLine: Platform.select({
    web: {
      position: 'absolute',
      width: '100%',
      height: sizes.touch,
      lineHeight: sizes.touch,
      paddingVertical: 0,
      contain: 'strict',
    },
    default: {},
  }),
  multiline: { minHeight: 2.25 * sizes.touch, textAlignVertical: 'top' },
});

export default InputBox;
