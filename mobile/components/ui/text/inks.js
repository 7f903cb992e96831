import { StyleSheet } from 'react-native';
import { colors } from '../../../config/theme';

/** A text style for each name in `colors`. In a browser, one made ahead costs far less than one written inline. */
export const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
