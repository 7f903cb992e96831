import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as paperBase } from 'react-native-paper';
import { colors, fonts, isDark } from '../../config/theme';

// Importing Paper's dark theme would bundle all of Paper, so every colour that its parts use here is given.
export const paperTheme = {
  ...paperBase,
  dark: isDark,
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
    surfaceDisabled: colors.idle,
    onSurfaceDisabled: colors.quiet,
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
