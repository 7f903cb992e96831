import { StyleSheet, View } from 'react-native';
import { questionIdOf } from '../../../common/records/answers.js';
import { importFieldLabel, STUDENT_COLUMNS, valueInWords } from '../../../common/rules/imports.js';
import { answerInWords } from '../../../common/rules/questions.js';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Text, useLanguage } from '../ui';

// Where a row differs from a record, old beside new. The value that the record will have is the strong one.
const Changes = ({ changes, texts, action }) => {
  const { t, format, language } = useLanguage();
  const { find, nameOf } = useReference();

  const wordsFor = (field, value) => {
    if (value === null) return '–';
    if (questionIdOf(field)) return answerInWords(find(questionIdOf(field)), value, { t, language });
    if (field === 'birthDate') return value.length === 4 ? value : format.date(value);
    const { list } = STUDENT_COLUMNS.find((column) => column.field === field);
    // An item that the import will create has only the file's name.
    return list ? nameOf(value) || texts[field] : String(valueInWords(t, field, value));
  };
  const cell = (text, isStrong) => (
    <Text variant={isStrong ? 'label' : 'note'} tone={isStrong ? 'text' : 'quiet'} style={styles.cell}>
      {format.isolated(text)}
    </Text>
  );

  return (
    <View style={styles.table}>
      <View style={styles.line}>
        {cell('')}
        {cell(t('imports.mend.before'))}
        {cell(t('imports.mend.after'))}
      </View>
      {changes.map(({ field, before, after, fills }) => {
        const isTaken = action === 'update' || (action === 'fill' && fills);
        return (
          <View key={field} style={styles.line}>
            {cell(importFieldLabel(t, field, nameOf))}
            {cell(wordsFor(field, before), !isTaken)}
            {cell(wordsFor(field, after), isTaken)}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { gap: space.xs, marginTop: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1 },
});

export default Changes;
