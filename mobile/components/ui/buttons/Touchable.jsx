import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../../../config/theme';

// React Native for Web gives the space bar to buttons only, and tick boxes, radios and tabs need it too.
const pressWithSpace = (onPress) => (event) => {
  if (event.key !== ' ' || event.target !== event.currentTarget || event.target.role === 'button') return;
  event.preventDefault();
  if (!event.repeat) onPress();
};

// Anything that can be pressed, with Paper's ripple. `onPress` gets no event. Without one, this is a plain view.
const Touchable = ({ onPress, disabled, style, children, ...props }) =>
  onPress ? (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.pressed}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={props.role && !disabled ? pressWithSpace(onPress) : undefined}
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
