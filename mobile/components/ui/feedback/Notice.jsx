import { StyleSheet, View } from 'react-native';
import { radius, space, textScale, tones } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Button from '../buttons/Button';
import IconButton from '../buttons/IconButton';
import Icon from '../text/Icon';
import Text from '../text/Text';

const ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

// A message in the flow of a page.
const Notice = ({ tone = 'info', icon = ICONS[tone], title, message, action, onDismiss, style }) => {
  const { t } = useLanguage();
  const { color, tint } = tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <View style={styles.words}>
          {Boolean(title) && (
            <Text variant="label" style={{ color }}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="note" style={{ color }}>
              {message}
            </Text>
          )}
        </View>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          tone="quiet"
          label={t('actions.close')}
          onPress={onDismiss}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * textScale, paddingVertical: space.md },
  action: { marginEnd: -space.sm },
});

export default Notice;
