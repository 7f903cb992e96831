import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Icon, Text } from '../ui';

// One quiet fact about a course, behind the icon that names it.
const IconLine = ({ icon, text }) => (
  <View style={styles.line}>
    <Icon name={icon} size={16} style={styles.icon} />
    <Text variant="note" tone="quiet" style={styles.text}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, marginTop: 2 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});

export default IconLine;
