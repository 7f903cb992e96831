import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { useLanguage } from '../../stores/languageStore';

const POINTS_SIDEWAYS = /-(back|forward|undo|redo)|^(log-|enter|exit|send)/;

// An Ionicon. Those that point sideways are mirrored in Arabic.
const Icon = ({ name, size = 20, tone = 'quiet', color = colors[tone], style }) => {
  const { isRtl } = useLanguage();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[isRtl && POINTS_SIDEWAYS.test(name) && styles.mirrored, style]}
    />
  );
};

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default memo(Icon);
