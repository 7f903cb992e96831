import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useLanguage } from '../../../stores/languageStore';
import { inks } from './inks';

const POINTS_SIDEWAYS = /-(back|forward|undo|redo)|^(log-|enter|exit|send)/;
const USUAL_SIZES = [14, 16, 18, 20, 22, 24];

// An Ionicon, as a letter of the font that the launch loads. Those that point sideways are mirrored in Arabic.
const Icon = ({ name, size = 20, tone = 'quiet', color, style }) => {
  const { isRtl } = useLanguage();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.icon,
        fontSizes[size] ?? { fontSize: size },
        color ? { color } : inks[tone],
        isRtl && POINTS_SIDEWAYS.test(name) && styles.mirrored,
        style,
      ]}
    >
      {name in Ionicons.glyphMap && String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
};

const fontSizes = StyleSheet.create(Object.fromEntries(USUAL_SIZES.map((fontSize) => [fontSize, { fontSize }])));
const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default memo(Icon);
