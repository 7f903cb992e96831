import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, radius, space } from '../../config/theme';
import { Text, Touchable, useIsWide, useLanguage } from '../ui';

const [WIDTH, TALLEST, SHORTEST] = [28, 110, 2];

// A column for each `{ key, label, value }`. A line holds a year at a desk, and half of one on a phone.
const MonthlyTrend = ({ items, onPress }) => {
  const { format } = useLanguage();
  const minWidth = `${Math.floor(1000 / Math.min(items.length || 1, useIsWide() ? 12 : 6)) / 10}%`;
  const largest = Math.max(1, ...items.map(({ value }) => value));

  return (
    <View style={styles.months}>
      {items.map((item) => {
        const height = Math.max(SHORTEST, (TALLEST * item.value) / largest);
        return (
          <Touchable key={item.key} onPress={onPress && (() => onPress(item))} style={[styles.month, { minWidth }]}>
            <Text variant="label" center>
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
    </View>
  );
};

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  month: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});

export default MonthlyTrend;
