import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { distinctName } from '../../../../common/rules/namesakes.js';
import { colors, space } from '../../../config/theme';
import { Text, useLanguage } from '../../ui';
import MarkBox from '../MarkBox';
import { markWord } from '../markLooks';

export const NAME_WIDTH = 200;
export const DAY_WIDTH = 56;

const Cell = ({ student, row, date, status, marked, cursor, onPress }) => {
  const { t, format } = useLanguage();
  const box = useRef(null);
  useEffect(() => {
    if (cursor) box.current.focus();
  }, [cursor]);

  const word = status ? markWord(t, student, status) : t('attendance.notRecorded');
  return (
    <MarkBox
      ref={box}
      aria-label={format.parts(distinctName(student, format), format.date(date), word)}
      tabIndex={cursor ? 0 : -1}
      status={status}
      isOn={Boolean(status)}
      marked={marked}
      onPress={() => onPress(row, date)}
      style={[styles.cell, cursor && styles.cursor]}
    />
  );
};

const MemoCell = memo(Cell);

// One student's marks in each of the `rollCalls` in view. `cursorDate` is set on the row that holds the cursor,
// whose cell takes the focus whenever its `place` is set anew.
const GridRow = ({ student, row, rollCalls, cursorDate, place, onPress }) => {
  const { format } = useLanguage();
  return (
    <View style={[styles.row, cursorDate && styles.current]}>
      <Text style={styles.name}>{distinctName(student, format)}</Text>
      {rollCalls.map(({ date, rows, isBegun }) => (
        <MemoCell
          key={date}
          student={student}
          row={row}
          date={date}
          status={isBegun ? rows[row].status : null}
          marked={rows[row].marked}
          cursor={date === cursorDate && place}
          onPress={onPress}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.line },
  current: { backgroundColor: colors.infoTint },
  name: { width: NAME_WIDTH, paddingHorizontal: space.md },
  cell: { width: DAY_WIDTH },
  cursor: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
});

export default GridRow;
