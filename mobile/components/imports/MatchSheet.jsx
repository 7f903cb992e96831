import { useState } from 'react';
import { MATCHED_LISTS } from '../../../common/rules/imports.js';
import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import VillageList from '../places/VillageList';
import { genderOptions } from '../students/genderOptions';
import { Button, OptionList, Sheet, Text, useLanguage } from '../ui';
import { isSearchable } from '../ui/pickers/OptionList';
import CreateValue from './CreateValue';

const NO_RECENT = [];

// What one value of the file stands for. A village's namesakes are offered before all the others.
const MatchSheet = ({ entry, onDecide, onClose }) => {
  const { field, value, message, to, candidates = [] } = entry;
  const onPick = (picked) => onDecide(picked && { to: picked });
  const { t, format } = useLanguage();
  const reference = useReference();
  const [showsAllVillages, setShowsAllVillages] = useState(field === 'village' && candidates.length === 0);

  const withPlace = (option) => {
    const { parentId, villageId } = reference.find(option.value) ?? {};
    const places = reference.pathNames(parentId ?? villageId).reverse();
    // Namesakes differ by their municipality.
    const label = field === 'village' ? places.shift() : option.label;
    return { ...option, label, note: format.parts(...places) };
  };
  const items = reference[MATCHED_LISTS[field]] ?? candidates.map((id) => ({ id }));
  const options = field === 'gender' ? genderOptions(t) : referenceOptions(reference, items).map(withPlace);

  const buttons = [
    to && { label: t('imports.unknown.unmatch'), onPress: () => onPick(null) },
    field === 'village' &&
      !showsAllVillages && { label: t('imports.unknown.another'), onPress: () => setShowsAllVillages(true) },
  ].filter(Boolean);
  const footer =
    buttons.length > 0 && buttons.map((button) => <Button key={button.label} variant="outline" {...button} />);

  return (
    <Sheet
      title={value}
      scroll={false}
      tall={showsAllVillages || isSearchable(options)}
      footer={footer}
      onClose={onClose}
    >
      {message && (
        <Text variant="note" tone="quiet">
          {message}
        </Text>
      )}
      {message && field !== 'gender' && <CreateValue entry={entry} onDecide={onDecide} />}
      {showsAllVillages ? (
        <VillageList value={to} recentIds={NO_RECENT} onPick={onPick} />
      ) : (
        <OptionList options={options} selected={[to]} onPick={onPick} />
      )}
    </Sheet>
  );
};

export default MatchSheet;
