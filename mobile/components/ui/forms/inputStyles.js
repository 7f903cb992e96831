import { StyleSheet } from 'react-native';
import { colors, fonts, radius, sizes, space } from '../../../config/theme';

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.idle },
  value: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari zooms in on an input whose text is any smaller.
    fontSize: 16,
  },
});
