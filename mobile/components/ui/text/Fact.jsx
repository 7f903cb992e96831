import { StyleSheet, View } from 'react-native';
import { isTextLarge, space } from '../../../config/theme';
import Text from './Text';

// A label and its value, which is `value` as text or the children. A missing one shows as a dash.
const Fact = ({ label, value, children }) => (
  <View style={styles.fact}>
    <Text tone="quiet" style={styles.label}>
      {label}
    </Text>
    <View style={styles.value}>
      {children ?? (
        <Text selectable style={styles.text}>
          {value == null || value === '' ? '–' : value}
        </Text>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  fact: isTextLarge ? {} : { flexDirection: 'row', gap: space.md },
  label: isTextLarge ? {} : { flex: 2, maxWidth: 220 },
  value: { flex: isTextLarge ? undefined : 3, alignItems: 'flex-start', gap: space.xs },
  text: { alignSelf: 'stretch' },
});

export default Fact;
