import { StyleSheet } from 'react-native';
import { useDomStyle } from './useDomStyle';

const endsSelecting = ({ detail: clicks, currentTarget }) => {
  const selection = clicks > 0 && window.getSelection();
  return selection?.type === 'Range' && currentTarget.contains(selection.anchorNode);
};

// Anything that can be pressed, or without `onPress` a plain view.
// index.html tints it under a pointer or finger, so that nothing renders for that.
const Touchable = ({
  onPress,
  role = onPress ? 'button' : undefined,
  disabled,
  testID,
  rippleColor,
  accessibilityState,
  style,
  ...props
}) => {
  const isButton = role === 'button';
  const Tag = isButton ? 'button' : 'div';
  const isInert = disabled || !onPress;

  const click = (event) => {
    event.stopPropagation();
    if (isButton || !endsSelecting(event)) onPress();
  };

  // A browser presses only buttons from the keyboard.
  const pressKey = (event) => {
    if (![' ', 'Enter'].includes(event.key) || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };

  return (
    <Tag
      {...(isButton ? { type: 'button', disabled } : { role, 'aria-disabled': disabled || undefined })}
      {...(onPress && { tabIndex: disabled ? -1 : 0 })}
      data-testid={testID}
      {...(!isInert && { onClick: click, onKeyDown: isButton ? undefined : pressKey })}
      {...useDomStyle(isInert ? 'box' : 'box touchable', [style, disabled && styles.disabled])}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

export default Touchable;
