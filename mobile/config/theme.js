import { Appearance, PixelRatio, Platform } from 'react-native';

const BRAND = { navy: '#0A1628', navyRaised: '#122F41', aqua: '#44DBE9', onNavy: '#FFFFFF', onNavyQuiet: '#B4BFCC' };

export const PALETTES = {
  light: {
    ...BRAND,
    primary: '#0077B6',
    onPrimary: '#FFFFFF',
    page: '#F8F9FA',
    card: '#FFFFFF',
    line: '#E2E8F0',
    outline: '#B8C4D2',
    idle: '#EDF2F7',
    text: '#1F2937',
    quiet: '#5F6875',
    pale: '#B8C4D2',
    info: '#006BA4',
    infoTint: '#E4F5FD',
    success: '#166534',
    successTint: '#DCFCE7',
    warning: '#92400E',
    warningTint: '#FEF3C7',
    danger: '#B01C1C',
    dangerTint: '#FEE2E2',
    pressed: 'rgba(10, 22, 40, 0.12)',
    scrim: 'rgba(10, 22, 40, 0.5)',
  },
  dark: {
    ...BRAND,
    primary: '#4DB8EE',
    onPrimary: '#0A1628',
    page: '#0F1B2D',
    card: '#17263B',
    line: '#283A52',
    outline: '#4A5F7A',
    idle: '#22344C',
    text: '#E8EEF5',
    quiet: '#A3B1C2',
    pale: '#4A5F7A',
    info: '#7CCDF5',
    infoTint: '#153A55',
    success: '#86EFAC',
    successTint: '#143D2C',
    warning: '#FCD678',
    warningTint: '#45340F',
    danger: '#FCA5A5',
    dangerTint: '#4C1F26',
    pressed: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};

// Chosen once at launch, so that every StyleSheet can be static.
export const isDark = Appearance.getColorScheme() === 'dark';
export const colors = isDark ? PALETTES.dark : PALETTES.light;

/** A text colour and the tint it sits on, for badges, notices and marks. */
export const tones = {
  neutral: { color: colors.quiet, tint: colors.idle },
  info: { color: colors.info, tint: colors.infoTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
};

export const chartColors = [PALETTES.light.primary, colors.aqua, colors.pale];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 6, control: 8, card: 12, sheet: 16, pill: 20 };
export const sizes = {
  touch: 48,
  floatingButton: 56,
  sidebar: 208,
  wideFrom: 900,
  form: 640,
  detail: 1080,
  full: 1440,
};
/** How much a phone enlarges text, at launch. A browser zooms the whole page instead. */
export const textScale = PixelRatio.getFontScale();
export const isTextLarge = textScale > 1.3;
export const shadows = {
  card: '0 1px 3px rgba(10, 22, 40, 0.12)',
  raised: '0 6px 20px rgba(10, 22, 40, 0.24)',
  focus: `0 0 0 1px ${colors.primary}`,
};
export const fonts = { regular: 'IBMPlexSansArabic_400Regular', bold: 'IBMPlexSansArabic_600SemiBold' };

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  display: face(fonts.bold, 24, 36),
  title: face(fonts.bold, 20, 30),
  heading: face(fonts.bold, 17, 26),
  strong: face(fonts.bold, 15, 23),
  body: face(fonts.regular, 15, 23),
  label: face(fonts.bold, 14, 21),
  note: face(fonts.regular, 14, 21),
  caption: face(fonts.regular, 12, 18),
  badge: face(fonts.bold, 12, 18),
};

/** Phones read `left` as the start side; a browser needs the word. */
export const alignStart = Platform.select({ web: 'start', default: 'left' });

export const cardSurface = { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card };
