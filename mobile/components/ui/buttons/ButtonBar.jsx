import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';

// The buttons under a form or sheet: stacked on a phone, at the end side at desk width. The main one comes last.
const ButtonBar = ({ style, children }) => (
  <View style={[styles.bar, useIsWide() && styles.wideBar, style]}>{children}</View>
);

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  wideBar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});

export default ButtonBar;
