import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { alignStart, typography } from '../../../config/theme';
import { inks } from './inks';

// All text. It sits on the screen's start side whatever script it is written in.
const Text = ({ variant = 'body', tone = 'text', center, style, ...props }) => (
  <NativeText
    {...props}
    style={[
      styles.text,
      variants[variant],
      inks[tone],
      center ? styles.center : styles.start,
      props.numberOfLines && styles.cut,
      style,
    ]}
  />
);

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // A browser would let a word with no break in it, such as an e-mail address, run out of its parent.
  text: { maxWidth: '100%' },
  // Text cut to some lines is clipped to its box, and the dots of a final ي hang below the line.
  cut: { paddingBottom: 3, marginBottom: -3 },
  start: { textAlign: alignStart },
  center: { textAlign: 'center' },
});

export default memo(Text);
