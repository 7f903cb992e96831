import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useReference } from '../../hooks/useReference';
import { Button, memoBesides, NamedPill, OptionRow, SearchBox, Sheet, Text, useLanguage } from '../ui';
import PlacePickers from './PlacePickers';
import { placesAbove, searchVillages } from './villageSearch';

const MOST_MATCHES = 20;

const PlaceSheet = ({ value, onChange, onClose }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed).trim();
  const matchesOf = (text) => (text.trim() ? searchVillages(reference, text).slice(0, MOST_MATCHES) : []);
  const matches = matchesOf(search);

  const pick = (id) => {
    if (!id) return;
    onChange(id);
    onClose();
  };

  return (
    <Sheet
      title={t('field.place')}
      tall={Boolean(search)}
      footer={!search && <Button label={t('actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchBox
        value={typed}
        placeholder={t('places.findVillage')}
        onChange={setTyped}
        onSubmitEditing={() => pick(matchesOf(typed)[0])}
      />
      {!search && <PlacePickers value={value} onChange={onChange} />}
      {Boolean(search) && (
        <View>
          {matches.map((id) => (
            <OptionRow
              key={id}
              label={reference.nameOf(id)}
              note={format.parts(...placesAbove(reference, id))}
              checked={id === value}
              onPress={() => pick(id)}
            />
          ))}
          {matches.length === 0 && (
            <Text tone="quiet" center>
              {t('places.noVillageMatches')}
            </Text>
          )}
        </View>
      )}
    </Sheet>
  );
};

// The filter by place: a pill that opens a search for a village, and the four pickers.
// Its value is the id of a region at any level, or null.
const PlaceFilter = ({ value, onChange }) => {
  const { t } = useLanguage();
  const name = useReference().nameOf(value);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <NamedPill
        icon="location-outline"
        label={t('field.place')}
        name={name}
        value={value}
        onChange={onChange}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PlaceSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
};

export default memoBesides('onChange', PlaceFilter);
