import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Button, useLanguage } from '../ui';
import MarkCounts from './MarkCounts';
import { countMarks, withRestPresent } from './sheet';

// A sheet's counts, and the button that marks present everyone not yet marked.
const SheetTally = ({ rows, onEdit }) => {
  const { t } = useLanguage();
  const hasExceptions = rows.some((row) => row.marked && row.status !== 'present');

  return (
    <View style={styles.tally}>
      <MarkCounts counts={countMarks(rows)} />
      {onEdit && rows.some((row) => !row.marked) && (
        <Button
          variant="text"
          label={t(hasExceptions ? 'attendance.restPresent' : 'attendance.allPresent')}
          onPress={() => onEdit((edits) => withRestPresent(edits, rows))}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Tall enough for two lines of counts: the rows below must not move between two taps.
  tally: { minHeight: 60, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { maxWidth: '55%', marginEnd: -space.md },
});

export default SheetTally;
