import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { cardSurface, space } from '../../config/theme';
import DraftNotice from '../forms/DraftNotice';
import { Button, EmptyState, LongList, notify, Screen, Text, useLanguage } from '../ui';
import { goBack } from '../ui/screen/goBack';
import ScoreRow, { scoreStyles } from './ScoreRow';
import { useScoreEdits } from './useScoreEdits';

const keyOf = (student) => student.studentId;

// Both tests' scores for a whole roll. Enter moves down a column, as one goes through a pile of papers.
const ScoreTable = ({ frame, course, results: { items: roll } }) => {
  const { t, format } = useLanguage();
  const [inputs] = useState(() => new Map());
  // Quick typing holds back the drawing of further rows, and Enter must always find the next one.
  const [rowsNeeded, setRowsNeeded] = useState(0);
  const focus = useCallback(
    (index, field) => {
      inputs.get(`${index} ${field}`)?.focus();
      setRowsNeeded(index + 2);
    },
    [inputs],
  );
  const keepInput = useCallback((index, field, input) => void inputs.set(`${index} ${field}`, input), [inputs]);

  const { edits, type, save, isSaving, isRestored, startOver } = useScoreEdits(course.id, roll, {
    onSaved: () => goBack(frame.back),
    // The message names the student, whose line may be too far up a long roll to take the focus.
    onFault: (index, field) => {
      notify.error(format.parts(roll[index].fullName, t('errors.test_score_range')));
      focus(index, field);
    },
  });

  if (roll.length === 0) {
    return (
      <Screen {...frame} subtitle={course.title}>
        <EmptyState icon="people-outline" title={t('results.empty')} message={t('results.emptyHint')} />
      </Screen>
    );
  }

  const renderItem = ({ item, index }) => (
    <ScoreRow
      student={item}
      index={index}
      edit={edits[item.studentId]}
      onType={type}
      onInput={keepInput}
      onMove={focus}
    />
  );

  return (
    <Screen
      {...frame}
      subtitle={course.title}
      scroll={false}
      footer={<Button label={t('actions.save')} loading={isSaving} onPress={save} />}
    >
      <Text variant="caption" tone="quiet" style={styles.hint}>
        {t('scores.hint')}
      </Text>
      {isRestored && <DraftNotice onStartOver={startOver} style={styles.notice} />}
      <View style={styles.table}>
        <View aria-hidden style={scoreStyles.line}>
          <Text variant="label" tone="quiet" style={scoreStyles.name}>
            {t('field.name')}
          </Text>
          {SCORE_FIELDS.map((field) => (
            <Text
              key={field}
              variant="label"
              tone="quiet"
              maxFontSizeMultiplier={1.4}
              style={[scoreStyles.cell, styles.heading]}
            >
              {t(`scores.${field}`)}
            </Text>
          ))}
        </View>
        <LongList data={roll} keyExtractor={keyOf} renderItem={renderItem} screenful={12} rowsNeeded={rowsNeeded} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: { marginVertical: space.sm },
  notice: { marginBottom: space.sm },
  heading: { paddingStart: space.md },
  table: { ...cardSurface, flexShrink: 1, marginBottom: space.md, overflow: 'hidden' },
});

export default ScoreTable;
