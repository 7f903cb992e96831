import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { chartColors, colors, space } from '../../config/theme';
import { useLanguage } from '../../stores/languageStore';
import Row from './Row';
import Text from './Text';

const HEIGHT = 14;

const sum = (items) => items.reduce((total, { value }) => total + value, 0);

// One bar divided among two or three `{ label, value }`, with a legend.
const SplitBar = ({ items }) => {
  const { format, isRtl } = useLanguage();
  const total = sum(items);
  const parts = items.map((item, index) => ({
    ...item,
    color: chartColors[index],
    share: total > 0 ? (item.value / total) * 100 : null,
    left: (sum(isRtl ? items.slice(index + 1) : items.slice(0, index)) / total) * 100,
  }));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.track}>
        <Svg width="100%" height={HEIGHT}>
          {total > 0 &&
            parts.map(({ label, left, share, color }) => (
              <Rect key={label} x={`${left}%`} width={`${share}%`} height={HEIGHT} fill={color} />
            ))}
        </Svg>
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
  track: { overflow: 'hidden', borderRadius: HEIGHT / 2, backgroundColor: colors.idle },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});

export default SplitBar;
