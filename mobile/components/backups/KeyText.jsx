import { Platform, StyleSheet, View } from 'react-native';
import { keyLines } from '../../../common/rules/recoveryKey.js';
import { radius, space, tones } from '../../config/theme';
import { Text } from '../ui';

// The recovery key in groups, read from the left in every language.
const KeyText = ({ value }) => (
  <View style={styles.box}>
    <Text selectable center testID="recoveryKey" style={styles.key}>
      {keyLines(value).join('\n')}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
  key: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), writingDirection: 'ltr' },
});

export default KeyText;
