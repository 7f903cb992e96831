import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Button, LongList, OptionRow, SearchBox, Text, useLanguage } from '../ui';
import { placesAbove, searchVillages } from './villageSearch';

const always = () => true;

// Every village with its path, the recent ones first until something is typed. Enter picks the best match.
const VillageList = ({ value, recentIds, isOffered = always, onPick, onPropose }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed).trim();

  const rows = useMemo(() => {
    const found = searchVillages(reference, search).filter(isOffered);
    const recent = search
      ? []
      : [...new Set(recentIds.flatMap((id) => reference.find(id)?.id ?? []))].filter(isOffered);
    const others = found.filter((id) => !recent.includes(id));
    const section = (heading, ids) => ids.map((id, index) => ({ id, heading: index === 0 && heading }));
    return [...section('places.recent', recent), ...section(recent.length > 0 && 'places.otherVillages', others)];
  }, [isOffered, recentIds, reference, search]);

  const pickBest = () => {
    const [best] = typed.trim() ? searchVillages(reference, typed).filter(isOffered) : [];
    if (best) onPick(best);
  };

  const renderRow = ({ item: { id, heading } }) => (
    <>
      {heading && (
        <Text variant="badge" tone="quiet" style={styles.heading}>
          {t(heading)}
        </Text>
      )}
      <OptionRow
        label={reference.nameOf(id)}
        note={format.parts(...placesAbove(reference, id), reference.find(id).proposed && t('proposals.badge'))}
        checked={id === reference.find(value)?.id}
        onPress={() => onPick(id)}
      />
    </>
  );

  return (
    <>
      <SearchBox
        autoFocus
        value={typed}
        placeholder={t('places.searchVillages')}
        blurOnSubmit={false}
        onChange={setTyped}
        onSubmitEditing={pickBest}
      />
      <LongList
        data={rows}
        query={reference.query}
        renderItem={renderRow}
        screenful={10}
        empty={
          <Text tone="quiet" center style={styles.empty}>
            {t(search ? 'places.noVillageMatches' : 'places.noVillages')}
          </Text>
        }
      />
      {onPropose && (
        <Button
          variant="outline"
          icon="add"
          label={t('proposals.add.regions')}
          onPress={() => onPropose(typed.trim())}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingHorizontal: space.xs },
  empty: { padding: space.xl },
});

export default VillageList;
