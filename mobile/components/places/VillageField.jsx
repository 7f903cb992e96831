import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { restoreRecentVillages } from '../../stores/recentVillageStore';
import { Field, PickerBox, Sheet, useLanguage } from '../ui';
import VillageChooser from './VillageChooser';
import { placesAbove } from './villageSearch';

// One village out of thousands, with its path underneath. One that isn't listed can be proposed.
const VillageField = ({ ref, label, error, hint, value, onChange, disabled, ownOnly, style }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [isOpen, setOpen] = useState(false);
  const opener = useRef(null);
  const title = label ?? t('field.village');

  useImperativeHandle(ref, () => opener.current);
  useEffect(() => {
    restoreRecentVillages();
  }, []);
  // The search box takes the focus before the sheet can note where to give it back.
  useEffect(() => {
    const button = opener.current;
    if (isOpen) return () => button.focus();
  }, [isOpen]);

  const pick = (id) => {
    setOpen(false);
    onChange(id);
  };

  return (
    <Field label={title} error={error} hint={hint ?? format.parts(...placesAbove(reference, value))} style={style}>
      <PickerBox
        ref={opener}
        label={title}
        icon="search-outline"
        text={value && reference.query.data && (reference.nameOf(value) || t('places.removed'))}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} scroll={false} tall onClose={() => setOpen(false)}>
        <VillageChooser value={value} ownOnly={ownOnly} onPick={pick} />
      </Sheet>
    </Field>
  );
};

export default VillageField;
