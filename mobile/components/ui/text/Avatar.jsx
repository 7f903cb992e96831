import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '../../../config/theme';

const USUAL_SIZE = 40;

const circleOf = (size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  fontSize: size * 0.4,
  lineHeight: size,
});

// The first letter of a name, in a circle.
const Avatar = ({ name, size }) => {
  const [initial = ''] = name?.trim() ?? '';
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.avatar, size && circleOf(size)]}>
      {initial.toUpperCase()}
    </Text>
  );
};

const styles = StyleSheet.create({
  avatar: {
    ...circleOf(USUAL_SIZE),
    flexShrink: 0,
    backgroundColor: colors.infoTint,
    color: colors.info,
    fontFamily: fonts.bold,
    textAlign: 'center',
  },
});

export default memo(Avatar);
