import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { colors, fonts } from '../../../config/theme';

// The first letter of a name, in a circle.
const Avatar = ({ name, size = 40 }) => {
  const [initial = ''] = name?.trim() ?? '';
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial.toUpperCase()}
      size={size}
      color={colors.info}
      maxFontSizeMultiplier={1}
      style={styles.circle}
      labelStyle={[styles.letter, { fontSize: size * 0.4, lineHeight: size }]}
    />
  );
};

const styles = StyleSheet.create({ circle: { backgroundColor: colors.infoTint }, letter: { fontFamily: fonts.bold } });

export default memo(Avatar);
