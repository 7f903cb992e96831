import { StyleSheet, View } from 'react-native';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import { Badge, Icon, Row, Text, Touchable, useLanguage } from '../ui';
import Changes from './Changes';

const describeParticipation = ({ title, startDate, endDate, sessions, daysPresent, ...scores }, { t, format }) => [
  format.parts(title, format.dateRange(startDate, endDate)),
  format.parts(
    t('imports.daysPresent', { days: daysPresent, sessions }),
    ...SCORE_FIELDS.map(
      (field) => scores[field] !== null && t(`imports.${field}`, { score: format.number(scores[field]) }),
    ),
  ),
];

// One row of the file, by its number in the spreadsheet: what it will be saved as, or what is wrong with it.
const FileRow = ({ entry, onPress }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const { row, name, outcome, fields, texts, path, match, changes, action, isCorrected, problems = [] } = entry;

  const itemIn = (field) => reference.nameOf(fields[`${field}Id`]) || texts[field];
  const notes = [
    path && format.parts(...path.slice(0, -1).reverse()),
    fields &&
      format.parts(
        t(`gender.${fields.gender}`),
        format.birth(fields),
        itemIn('village'),
        itemIn('specialty'),
        fields.nationalId,
        fields.phone,
      ),
    ...(entry.participation ? describeParticipation(entry.participation, { t, format }) : []),
  ].filter(Boolean);

  return (
    <Touchable style={styles.frame} onPress={onPress}>
      <Row spread style={styles.top}>
        <Text style={styles.name}>{format.isolated(name) || '–'}</Text>
        {isCorrected && <Badge iconOnly tone="info" icon="pencil" label={t('imports.mend.corrected')} />}
        <Badge label={t('imports.row', { row })} />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      {notes.map((note) => (
        <Text key={note} variant="note" tone="quiet">
          {note}
        </Text>
      ))}
      {outcome === 'new' && match && (
        <Text variant="note" tone={action ? 'quiet' : 'warning'}>
          {format.parts(
            t(action ? 'imports.choice.sameAs' : 'duplicates.resembles', { name: match.fullName }),
            match.id ? identityOf(reference, format, match) : t('imports.row', { row: match.row }),
          )}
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
      {(outcome === 'known' || action) && changes?.length > 0 && (
        <Changes changes={changes} texts={texts} action={action} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: 2, outlineOffset: -2 },
  top: { flexWrap: 'nowrap' },
  name: { flex: 1 },
});

export default FileRow;
