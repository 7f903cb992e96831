import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../../config/theme';
import Icon from '../text/Icon';
import { memoBesides } from '../memoBesides';
import Spinner from '../feedback/Spinner';
import Text from '../text/Text';
import Touchable from './Touchable';

const INKS = { primary: 'onPrimary', outline: 'primary', text: 'info', danger: 'danger' };

// A labelled button. Unlike Paper's, its label wraps, so long translations and large text stay whole.
const Button = ({ label, icon, variant = 'primary', loading, onPress, style, ...props }) => (
  // While loading it ignores presses but isn't disabled, which would drop the keyboard's focus.
  <Touchable
    aria-busy={loading}
    onPress={() => !loading && onPress?.()}
    style={[styles.button, styles[variant], style]}
    {...props}
  >
    {loading ? <Spinner aria-hidden tone={INKS[variant]} /> : icon && <Icon name={icon} tone={INKS[variant]} />}
    <Text variant="strong" tone={INKS[variant]} center style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: 2 * sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  text: { minWidth: sizes.touch, paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerTint },
  label: { flexShrink: 1 },
});

export default memoBesides('onPress', Button);
