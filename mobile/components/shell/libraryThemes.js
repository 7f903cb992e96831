import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { colors, fonts, isDark } from '../../config/theme';

const paperBase = isDark ? MD3DarkTheme : MD3LightTheme;

export const paperTheme = {
  ...paperBase,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...paperBase.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.onPrimary,
    secondaryContainer: colors.infoTint,
    onSecondaryContainer: colors.info,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.idle,
    onSurface: colors.text,
    onSurfaceVariant: colors.quiet,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.danger,
  },
};

export const navigationTheme = {
  ...(isDark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
};
