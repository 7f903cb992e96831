import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, radius } from '../../config/theme';
import { useLanguage } from '../../stores/languageStore';

// A bar filled from the start side to `value`, from 0 to 1. Without a `label` it is decoration.
const ProgressBar = ({ value, label, tone = 'primary', height = 8 }) => {
  const { isRtl } = useLanguage();
  const percent = Math.min(Math.max(value || 0, 0), 1) * 100;
  const spoken = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : { 'aria-hidden': true };

  return (
    <View {...spoken} style={styles.track}>
      <Svg width="100%" height={height}>
        <Rect
          x={`${isRtl ? 100 - percent : 0}%`}
          width={`${percent}%`}
          height={height}
          rx={height / 2}
          fill={colors[tone]}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.idle },
});

export default ProgressBar;
