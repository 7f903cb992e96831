import { StyleSheet, View } from 'react-native';
import { isTextLarge, space } from '../../config/theme';
import { Icon, Text, useLanguage } from '../ui';

// One field of a history entry. An edit shows the old value struck out, then the new one.
const ChangedField = ({ label, before, after, isEdit }) => {
  const { t } = useLanguage();
  return (
    <View style={styles.line}>
      <Text variant="note" tone="quiet" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.line, styles.values]}>
        {isEdit && (
          <>
            <Text variant="note" tone="quiet" style={before && styles.replaced}>
              {before || '–'}
            </Text>
            <View role="img" aria-label={t('history.becomes')}>
              <Icon name="arrow-forward" size={14} />
            </View>
          </>
        )}
        <Text variant="note" style={styles.value}>
          {(isEdit ? after : after || before) || '–'}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  label: isTextLarge ? { width: '100%' } : { width: '38%', maxWidth: 200 },
  values: { flex: 1, minWidth: '50%', alignItems: 'center' },
  value: { flexShrink: 1 },
  replaced: { flexShrink: 1, textDecorationLine: 'line-through' },
});

export default ChangedField;
