import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../../config/theme';
import Icon from './Icon';
import Text from './Text';

// A short status: a word, an icon or both. With `iconOnly` the label is only spoken.
const Badge = ({ label, icon, iconOnly, tone = 'neutral', style }) => {
  const { color, tint } = tones[tone];
  return (
    <View
      {...(iconOnly && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.badge, { backgroundColor: tint }, style]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      {!iconOnly && (
        <Text variant="badge" style={[styles.label, { color }]}>
          {label}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});

export default memo(Badge);
