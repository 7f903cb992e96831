import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../../config/theme';

// Anything that can be pressed, with Paper's ripple. `onPress` gets no event. Without one, this is a plain view.
const Touchable = ({ onPress, disabled, style, children, ...props }) =>
  onPress ? (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.pressed}
      disabled={disabled}
      onPress={() => onPress()}
      style={[style, disabled && styles.disabled]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  ) : (
    <View style={style} {...props}>
      {children}
    </View>
  );

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

export default Touchable;
