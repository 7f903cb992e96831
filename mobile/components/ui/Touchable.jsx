import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../../config/theme';

// Anything that can be pressed, with Paper's ripple. `onPress` gets no event.
const Touchable = ({ role = 'button', onPress, disabled, style, children, ...props }) => (
  <TouchableRipple
    borderless
    role={role}
    rippleColor={colors.pressed}
    disabled={disabled}
    onPress={onPress && (() => onPress())}
    style={[style, disabled && styles.disabled]}
    {...props}
  >
    <>{children}</>
  </TouchableRipple>
);

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

export default Touchable;
