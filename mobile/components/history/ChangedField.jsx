import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Fact, Icon, Text, useLanguage } from '../ui';

// One field of a history entry. An edit shows the old value struck out, then the new one.
const ChangedField = ({ label, before, after, isEdit }) => {
  const { t } = useLanguage();
  return (
    <Fact label={label} labelVariant="note">
      <View style={styles.values}>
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
    </Fact>
  );
};

const styles = StyleSheet.create({
  values: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  value: { flexShrink: 1 },
  replaced: { flexShrink: 1, textDecorationLine: 'line-through' },
});

export default ChangedField;
