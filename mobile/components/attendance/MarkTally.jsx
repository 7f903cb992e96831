import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Button, useLanguage } from '../ui';
import MarkCounts from './MarkCounts';
import { countMarks, withRestPresent } from './marks';

// A roll call's counts, and the button that marks present whoever is `shown` and not yet marked.
const MarkTally = ({ rows, shown, onEdit }) => {
  const { t } = useLanguage();
  const hasExceptions = shown.some((row) => row.marked && row.status !== 'present');
  const action = t(hasExceptions ? 'attendance.restPresent' : 'attendance.allPresent');
  const count = shown.filter((row) => !row.marked).length;

  return (
    <View style={styles.tally}>
      <MarkCounts counts={countMarks(rows)} />
      {onEdit && count > 0 && (
        <Button
          variant="text"
          label={shown.length < rows.length ? `${action} (${count})` : action}
          onPress={() => onEdit((edits) => withRestPresent(edits, shown))}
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

export default MarkTally;
