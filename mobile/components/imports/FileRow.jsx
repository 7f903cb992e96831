import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Badge, Row, Text, useLanguage } from '../ui';

// One row of the file, by its number in the spreadsheet, with any `problems` column by column.
const FileRow = ({ row, name, note, problems = [] }) => {
  const { t, format } = useLanguage();

  return (
    <View style={styles.frame}>
      <Row spread style={styles.top}>
        <Text style={styles.name}>{name || '–'}</Text>
        <Badge label={t('imports.row', { row })} />
      </Row>
      {Boolean(note) && (
        <Text variant="note" tone="quiet">
          {note}
        </Text>
      )}
      {problems.map(({ field, column, value, message }) => (
        <View key={field}>
          {Boolean(column) && (
            <Text variant="label" tone="danger">
              {format.parts(column, value)}
            </Text>
          )}
          <Text variant="note" tone="quiet">
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: 2 },
  top: { flexWrap: 'nowrap' },
  name: { flex: 1 },
});

export default FileRow;
