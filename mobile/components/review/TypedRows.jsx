import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../config/theme';
import { useRead } from '../../hooks/useRead';
import { useFieldWords } from '../records/fieldWords';
import { useShowMore } from '../records/useShowMore';
import { markWord } from '../sync/describeWrite';
import { Icon, Text, Touchable, useLanguage } from '../ui';

const LOOKS = { mine: { variant: 'label', tone: 'info' }, theirs: { variant: 'note' } };
const [AT_FIRST, LONGEST_WHOLE] = [4, 8];

const Choice = ({ label, isChosen, onPress, children }) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={isChosen}
    onPress={onPress}
    style={[styles.choice, isChosen && styles.chosen]}
  >
    <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={18} tone={isChosen ? 'info' : 'quiet'} />
    {children}
  </Touchable>
);

// What the user typed, and in a conflict what the server has. With `onChoose`, either can be picked in each row.
const TypedRows = ({ reviewCase: { table, rows }, choices, onChoose }) => {
  const { t, format } = useLanguage();
  const { labelOf, wordsFor } = useFieldWords(table);
  const { data: teachers } = useRead('/teachers', { pageSize: 500 }, { enabled: table === 'courses' });
  const staff = teachers?.items?.map(({ id, name }) => ({ teacherId: id, name }));
  const sides = rows.some(({ theirs }) => theirs) ? ['mine', 'theirs'] : ['mine'];
  const [shown, showMore] = useShowMore(rows, rows.length > LONGEST_WHOLE ? AT_FIRST : LONGEST_WHOLE);

  const nameOf = ({ about, field }) => format.parts(about?.name, field !== 'status' && labelOf(field));

  const cellOf = (row, side) => {
    const { record, field, about, [side]: values = {} } = row;
    const words = about && values.status ? markWord(t, about, values) : wordsFor(field, { ...values, staff });
    const text = (
      <Text {...LOOKS[side]} selectable={!onChoose} style={styles.words}>
        {words}
      </Text>
    );
    if (!onChoose) return text;
    return (
      <Choice
        label={format.parts(nameOf(row), t(`review.${side}`), words)}
        isChosen={choices[record] === side}
        onPress={() => onChoose({ ...choices, [record]: choices[record] === side ? undefined : side })}
      >
        {text}
      </Choice>
    );
  };

  return (
    <View>
      <View role="table" style={styles.table}>
        {sides.length > 1 && (
          <View role="row" style={[styles.row, styles.heads]}>
            {['differs', ...sides].map((head) => (
              <Text key={head} role="columnheader" variant="badge" tone="quiet" style={styles.cell}>
                {t(`review.${head}`)}
              </Text>
            ))}
          </View>
        )}
        {shown.map((row) => (
          <View key={row.id} role="row" style={[styles.row, onChoose && styles.rowOfChoices]}>
            <Text role="rowheader" variant="note" tone="quiet" style={styles.cell}>
              {nameOf(row)}
            </Text>
            {sides.map((side) => (
              <View key={side} role="cell" accessible={!onChoose} style={styles.cell}>
                {cellOf(row, side)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {showMore}
      {onChoose && (
        <Text variant="note" tone="quiet" style={styles.hint}>
          {t('review.rowByRow')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderColor: colors.line, borderRadius: radius.control, overflow: 'hidden' },
  // The first row's line falls under the table's own.
  row: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  rowOfChoices: { alignItems: 'center', paddingVertical: space.xs },
  heads: { backgroundColor: colors.page },
  cell: { flex: 1 },
  words: { flexShrink: 1 },
  choice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    marginHorizontal: -space.xs,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: tones.info.tint },
  hint: { paddingTop: space.sm },
});

export default TypedRows;
