import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Text, useLanguage } from '../ui';
import { differencesIn } from './differences';

const NOTHING = '–';

// What the user typed beside what the server has.
const MineAndTheirs = ({ writes }) => {
  const { t, format } = useLanguage();
  const differences = differencesIn(writes, { t, format, ...useReference() });
  if (differences.length === 0) return <Text tone="quiet">{t('review.same')}</Text>;

  return (
    <View role="table" style={styles.table}>
      <View role="row" style={[styles.row, styles.heads]}>
        {['differs', 'mine', 'theirs'].map((head) => (
          <Text key={head} role="columnheader" variant="badge" tone="quiet" style={styles.cell}>
            {t(`review.${head}`)}
          </Text>
        ))}
      </View>
      {differences.map(({ key, label, mine, theirs }) => (
        <View key={key} role="row" style={styles.row}>
          <Text role="rowheader" variant="note" tone="quiet" style={styles.cell}>
            {label}
          </Text>
          <Text role="cell" variant="label" tone="info" selectable style={styles.cell}>
            {mine || NOTHING}
          </Text>
          <Text role="cell" variant="note" selectable style={styles.cell}>
            {theirs || NOTHING}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderColor: colors.line, borderRadius: radius.control, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: space.md, padding: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  heads: { borderTopWidth: 0, backgroundColor: colors.page },
  cell: { flex: 1 },
});

export default MineAndTheirs;
