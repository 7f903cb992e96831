import { PALETTES } from '../config/theme';

const TINTS = ['infoTint', 'successTint', 'warningTint', 'dangerTint'];
const GROUNDS = {
  text: ['page', 'card', 'idle', ...TINTS],
  quiet: ['page', 'card', 'idle', ...TINTS],
  info: ['page', 'card', 'idle', ...TINTS],
  primary: ['page', 'card'],
  onPrimary: ['primary'],
  success: ['page', 'card', 'successTint'],
  warning: ['page', 'card', 'warningTint'],
  danger: ['page', 'card', 'dangerTint'],
  aqua: ['navy', 'navyRaised'],
  onNavyQuiet: ['navy', 'navyRaised'],
};

// WCAG 2's relative luminance.
const luminance = (hex) => {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (one, other) => {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

test.each(Object.entries(PALETTES))('text in the %s palette has a contrast of 4.5 on its grounds', (_, palette) => {
  const faint = Object.entries(GROUNDS).flatMap(([ink, grounds]) =>
    grounds.filter((ground) => contrast(palette[ink], palette[ground]) < 4.5).map((ground) => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
