import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useCan } from '../../hooks/useCan';
import { useEveryPage } from '../../hooks/useEveryPage';
import { useReference } from '../../hooks/useReference';
import { useRollSearch } from '../courses/useRollSearch';
import DraftNotice from '../forms/DraftNotice';
import {
  Button,
  DateField,
  describeError,
  EmptyState,
  LongList,
  notify,
  Screen,
  SearchBox,
  useAction,
  useLanguage,
  useLeaveGuard,
} from '../ui';
import DueCard from './DueCard';
import { keyOf, useRound } from './useRound';

const LONG_LIST = 8;

// The people due in a village, to go down as through a roll. Those left blank stay due.
const VisitRound = ({ villageId }) => {
  const { t } = useLanguage();
  const mayEdit = useCan('edit');
  const village = useReference().nameOf(villageId);
  const { query, records } = useEveryPage('/due-visits', { regionId: villageId });
  const round = useRound(villageId);
  const { entries, faults } = round;
  useLeaveGuard(entries.length > 0);

  // A pull may take someone off the list, but never what was typed for them.
  const listed = new Set(records.map(keyOf));
  const rows = [...entries.map(({ due }) => due).filter((due) => !listed.has(keyOf(due))), ...records];
  const { searchBox, isFound } = useRollSearch(rows);

  const [submit, isSaving] = useAction(async () => {
    const atFault = await round.save();
    if (atFault) notify.error(t('followUps.incomplete', { name: atFault.fullName }));
  });

  const renderItem = ({ item: due }) => (
    <DueCard
      due={due}
      visit={round.visitOf(due)}
      faults={faults[keyOf(due)]}
      isGone={query.isSuccess && !isSaving && !listed.has(keyOf(due))}
      onChange={mayEdit ? round.change : undefined}
    />
  );

  const isFilledIn = mayEdit && rows.length > 0;
  const header = (
    <View style={styles.header}>
      {round.isRestored && <DraftNotice onStartOver={round.startOver} />}
      {isFilledIn && (
        <DateField
          label={t('field.visitDate')}
          value={round.visitDate}
          max={round.today}
          error={faults.visitDate && describeError({ code: faults.visitDate })}
          onChange={round.setDate}
        />
      )}
      {(rows.length > LONG_LIST || Boolean(searchBox.value)) && (
        <SearchBox {...searchBox} placeholder={t('followUps.search')} />
      )}
    </View>
  );
  const label = t('followUps.save', { number: entries.length });
  const footer = isFilledIn && (
    <Button label={label} disabled={entries.length === 0} loading={isSaving} onPress={submit} />
  );

  return (
    <Screen
      title={t('followUps.title')}
      subtitle={village}
      back="/follow-ups"
      width="form"
      scroll={false}
      footer={footer}
    >
      <LongList
        data={rows.filter(isFound)}
        query={query}
        keyExtractor={keyOf}
        renderItem={renderItem}
        screenful={5}
        header={header}
        empty={
          rows.length > 0 ? (
            <EmptyState icon="search-outline" title={t('shell.noMatches')} />
          ) : (
            <EmptyState icon="checkmark-done-outline" title={t('followUps.nobody')} />
          )
        }
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  // Runs past the column's edges, so that the cards' shadows aren't cut.
  list: { marginHorizontal: -space.lg },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default VisitRound;
