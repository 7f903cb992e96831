import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { alignStart, colors, typography } from '../../config/theme';

// All text. It sits on the screen's start side whatever script it is written in.
const Text = ({ variant = 'body', tone = 'text', center, style, ...props }) => (
  <NativeText {...props} style={[variants[variant], inks[tone], center ? styles.center : styles.start, style]} />
);

const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));
const styles = StyleSheet.create({ start: { textAlign: alignStart }, center: { textAlign: 'center' } });

export default memo(Text);
