import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { distinctName, namesakeNote } from '../../../common/rules/namesakes.js';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { colors, space } from '../../config/theme';
import { Text, TextField, useLanguage } from '../ui';
import { faultyFields } from './scoreEdits';

// One student's two scores. `onInput` is handed each input, and `onMove` the cell to go to next.
const ScoreRow = ({ student, index, edit, onType, onInput, onMove }) => {
  const { t, format } = useLanguage();
  const faults = faultyFields(edit);

  const note = (tone, words) => (
    <Text role="alert" variant="note" tone={tone} style={scoreStyles.note}>
      {words}
    </Text>
  );
  const describeTheirs = ({ scoreBefore, scoreAfter }) =>
    t('scores.savedElsewhere', { before: format.score(scoreBefore), after: format.score(scoreAfter) });

  return (
    <View style={scoreStyles.row}>
      <View style={scoreStyles.line}>
        <View style={scoreStyles.name}>
          <Text>{student.fullName}</Text>
          {student.namesake && (
            <Text variant="note" tone="quiet">
              {namesakeNote(student, format)}
            </Text>
          )}
        </View>
        {SCORE_FIELDS.map((field) => (
          <TextField
            key={field}
            ref={(input) => onInput(index, field, input)}
            aria-label={format.parts(distinctName(student, format), t(`scores.${field}`))}
            keypad="decimal"
            enterKeyHint="next"
            blurOnSubmit={false}
            maxLength={6}
            invalid={faults.includes(field)}
            value={edit?.[field] ?? (student[field] === null ? '' : format.score(student[field]))}
            onChange={(typed) => onType(student, field, typed)}
            onSubmitEditing={() => onMove(index + 1, field)}
            style={scoreStyles.cell}
          />
        ))}
      </View>
      {faults.length > 0 && note('danger', t('errors.test_score_range'))}
      {edit?.isContested && note('warning', describeTheirs(edit.seen))}
    </View>
  );
};

export const scoreStyles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.line },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
  cell: { width: '24%', maxWidth: 110 },
  note: { paddingHorizontal: space.md, paddingBottom: space.sm },
});

export default memo(ScoreRow);
