import { StyleSheet, View } from 'react-native';
import { space, textScale } from '../../../config/theme';
import Text from './Text';

// A label and its value, which is `value` as text or the children. A missing one shows as a dash.
const Fact = ({ label, labelVariant, value, children }) => (
  <View style={styles.fact}>
    <Text variant={labelVariant} tone="quiet" style={styles.label}>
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

// Where enlarged text or a zoomed page leaves too little room for both, the value goes under its label.
const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  label: { flexGrow: 2, flexBasis: 104 * textScale, maxWidth: 220 * textScale },
  value: { flexGrow: 3, flexShrink: 1, flexBasis: 156 * textScale, alignItems: 'flex-start', gap: space.xs },
  text: { alignSelf: 'stretch' },
});

export default Fact;
