import { StyleSheet, View } from 'react-native';
import { chartColors, colors, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Row from '../layout/Row';
import Text from '../text/Text';

const HEIGHT = 14;

// One bar divided among two or three `{ label, value }`, with a legend.
const SplitBar = ({ items }) => {
  const { format } = useLanguage();
  const total = items.reduce((sum, { value }) => sum + value, 0);
  const parts = items.map((item, index) => ({
    ...item,
    color: chartColors[index],
    share: total > 0 ? (item.value / total) * 100 : null,
  }));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.track}>
        {parts.map(({ label, share, color }) => (
          <View key={label} style={{ width: `${share ?? 0}%`, backgroundColor: color }} />
        ))}
      </View>
      <Row spread>
        {parts.map(({ label, value, share, color }) => (
          <View key={label}>
            <Row gap={6}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="note">{label}</Text>
            </Row>
            <Row>
              <Text variant="label">{format.number(value)}</Text>
              <Text variant="note" tone="quiet">
                {format.percent(share)}
              </Text>
            </Row>
          </View>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  track: {
    height: HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.idle,
  },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});

export default SplitBar;
