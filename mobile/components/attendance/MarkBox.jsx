import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones } from '../../config/theme';
import { Icon, Touchable } from '../ui';
import { MARK_LOOKS } from './markLooks';

// A mark's icon, to be pressed. One that `isOn` is filled with its colour, or with grey while nobody has `marked` it.
const MarkBox = ({ status, isOn, marked, style, ...props }) => {
  const look = MARK_LOOKS[status];
  const fill = isOn && marked && tones[look.tone].color;
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.box, isOn && styles.byDefault, fill && { borderColor: fill, backgroundColor: fill }]}>
        {look && <Icon name={look.icon} size={22} color={fill ? colors.card : colors.quiet} />}
      </View>
    </Touchable>
  );
};

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control };

const styles = StyleSheet.create({
  target: { ...centred, width: sizes.touch, minHeight: sizes.touch, outlineOffset: -2 },
  box: { ...centred, width: 40, minHeight: 40, borderWidth: 1, borderColor: colors.line },
  byDefault: { borderColor: colors.quiet, backgroundColor: colors.idle },
});

export default MarkBox;
