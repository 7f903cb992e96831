import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../../config/theme';

// A bar filled from the start side to `value`, from 0 to 1. Without a `label` it is decoration.
const ProgressBar = ({ value, label, tone = 'primary', height = 8 }) => {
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
      <View style={[styles.fill, { width: `${percent}%`, height, backgroundColor: colors[tone] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.idle },
  fill: { borderRadius: radius.pill },
});

export default ProgressBar;
