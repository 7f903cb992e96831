import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Text from '../text/Text';

// The label above an input and the error or hint below it.
const Field = ({ label, optional, error, hint, noteId, style, children }) => {
  const { t } = useLanguage();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.labels}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="quiet">
              {t('shell.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="note"
          tone={error ? 'danger' : 'quiet'}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flexShrink: 1 },
});

export default Field;
