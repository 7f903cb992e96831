import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, radius, sizes, space } from '../../config/theme';
import { Text, Touchable, useLanguage } from '../ui';

const [WIDTH, TALLEST, SHORTEST] = [28, 110, 2];

// A column for each `{ key, label, value }`. More months than fit scroll sideways.
const MonthlyTrend = ({ items, onPress }) => {
  const { format } = useLanguage();
  const largest = Math.max(1, ...items.map(({ value }) => value));

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.months}>
      {items.map((item) => {
        const height = Math.max(SHORTEST, (TALLEST * item.value) / largest);
        return (
          <Touchable key={item.key} onPress={onPress && (() => onPress(item))} style={styles.month}>
            <Text variant="label" center style={{ marginTop: TALLEST - height }}>
              {format.number(item.value)}
            </Text>
            <Svg width={WIDTH} height={height} aria-hidden>
              <Rect width={WIDTH} height={height} rx={4} fill={item.value > 0 ? colors.primary : colors.line} />
            </Svg>
            <Text variant="caption" tone="quiet" center>
              {item.label.replace(' ', '\n')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  months: { flexGrow: 1 },
  month: {
    flexGrow: 1,
    minWidth: sizes.touch,
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});

export default MonthlyTrend;
