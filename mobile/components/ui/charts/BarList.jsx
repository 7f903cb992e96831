import { StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import ProgressBar from './ProgressBar';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// A horizontal bar chart of `{ key, label, value }`, scaled to the largest value.
const BarList = ({ items, onPress }) => {
  const { format } = useLanguage();
  const largest = Math.max(...items.map(({ value }) => value));

  return (
    <View style={styles.chart}>
      {items.map((item) => (
        <Touchable key={item.key ?? item.label} onPress={onPress && (() => onPress(item))} style={styles.bar}>
          <View style={styles.caption}>
            <Text variant="note" style={styles.label}>
              {item.label}
            </Text>
            <Text variant="label">{format.number(item.value)}</Text>
          </View>
          <ProgressBar value={item.value / largest} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { marginHorizontal: -space.sm, marginVertical: -6 },
  bar: {
    minHeight: sizes.touch,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  caption: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
});

export default BarList;
