import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Badge, Button, Card, Notice, Row, Text, useLanguage } from '../ui';
import ChangedField from './ChangedField';
import { describeFields, describeOrigin, describeSubject } from './describeEntry';

const ACTION_TONES = { create: 'success', update: 'info', delete: 'danger' };

// One entry of the history: what happened, who did it, and the values. A batch opens into its own list.
const EntryCard = ({ entry, shownId, onOpenBatch }) => {
  const { t, format, language } = useLanguage();
  const { find, nameOf } = useReference();
  const wording = { t, format, language, find, nameOf };
  const isBatch = entry.batchSize > 1;
  const fields = isBatch ? [] : describeFields(entry, wording);
  const subject = describeSubject(entry, wording, shownId);

  return (
    <Card style={styles.card}>
      <Row spread>
        <Text variant="strong">{t(`history.entity.${entry.entity}`)}</Text>
        <Badge label={t(`history.action.${entry.action}`)} tone={ACTION_TONES[entry.action] ?? 'neutral'} />
      </Row>
      {Boolean(subject) && <Text>{subject}</Text>}
      {!isBatch && Boolean(entry.mergedFrom) && (
        <Notice tone="neutral" icon="git-merge-outline" message={t('history.onMergedRecord')} />
      )}
      <Row spread>
        <Text variant="note" tone="quiet">
          {describeOrigin(entry, wording)}
        </Text>
        {isBatch && (
          <Button
            variant="text"
            label={t('history.showAll', { total: format.number(entry.batchSize) })}
            onPress={() => onOpenBatch(entry.id)}
            style={styles.more}
          />
        )}
      </Row>
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map((field) => (
            <ChangedField key={field.column} {...field} isEdit={Boolean(entry.oldValues && entry.newValues)} />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.md },
  more: { margin: -space.md },
  fields: { gap: space.xs, marginTop: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
});

export default memo(EntryCard);
