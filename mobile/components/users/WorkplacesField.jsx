import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import PlacePickers from '../places/PlacePickers';
import { Button, ChoiceField, Pill, PillRow, Sheet, useLanguage } from '../ui';

// Where a user works: a list of regions at any level. An empty one means everywhere, and null that nobody has said.
const WorkplacesField = ({ ref, label, hint, value, onChange, error }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [isAdding, setAdding] = useState(false);
  const [picked, setPicked] = useState(null);
  const regionIds = value ?? [];

  const startAdding = () => {
    setPicked(null);
    setAdding(true);
  };
  const add = () => {
    onChange([...new Set([...regionIds, picked])]);
    setAdding(false);
  };
  // Taking away the last place must not open the whole register.
  const remove = (id) => onChange(regionIds.length > 1 ? regionIds.filter((other) => other !== id) : null);
  const labelOf = (id) =>
    reference.find(id)
      ? format.parts(reference.nameOf(id), t(`level.${reference.find(id).level}`))
      : t('access.deletedPlace');

  return (
    <>
      <ChoiceField
        ref={ref}
        label={label ?? t('field.regionIds')}
        hint={regionIds.length > 0 && (hint ?? t('access.whereHint'))}
        error={error}
        value={value && value.length > 0}
        options={[
          { value: true, label: t('access.somePlaces') },
          { value: false, label: t('access.everywhere') },
        ]}
        onChange={(isLimited) => (isLimited ? startAdding() : onChange([]))}
      />
      {regionIds.length > 0 && (
        <PillRow wrap>
          {regionIds.map((id) => (
            <Pill key={id} active label={labelOf(id)} onPress={startAdding} onClear={() => remove(id)} />
          ))}
          <Pill icon="add" label={t('access.addPlace')} onPress={startAdding} />
        </PillRow>
      )}
      <Sheet
        visible={isAdding}
        title={t('access.addPlace')}
        onClose={() => setAdding(false)}
        footer={<Button label={t('actions.add')} disabled={!picked} onPress={add} />}
      >
        <PlacePickers value={picked} onChange={setPicked} />
      </Sheet>
    </>
  );
};

export default WorkplacesField;
