import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Icon from '../text/Icon';
import IconButton from './IconButton';
import Text from '../text/Text';
import Touchable from './Touchable';

// A rounded choice. It is drawn smaller than the area that takes the press.
const Pill = ({ label, icon, active, opens, onPress, onClear, ...props }) => {
  const { t } = useLanguage();
  const tone = active ? 'onPrimary' : 'text';
  return (
    <View style={styles.pill}>
      <View style={[styles.ground, active && styles.activeGround]} />
      <Touchable
        aria-haspopup={opens ? 'dialog' : undefined}
        aria-pressed={opens ? undefined : active}
        accessibilityState={{ selected: Boolean(active) }}
        onPress={onPress}
        style={[styles.body, onClear && styles.bodyBeforeClear]}
        {...props}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="note" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {opens && !onClear && <Icon name="chevron-down" size={14} tone={tone} />}
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          size={18}
          tone={tone}
          label={t('shell.removeNamed', { name: label })}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  ground: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.idle,
  },
  activeGround: { backgroundColor: colors.primary },
  body: {
    position: 'relative',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingStart: 14,
    paddingEnd: 14,
    paddingVertical: space.sm,
    borderRadius: sizes.touch / 2,
  },
  bodyBeforeClear: { paddingEnd: 0 },
  label: { flexShrink: 1 },
  clear: { position: 'relative', marginStart: -space.sm, marginEnd: -space.xs },
});

export default Pill;
