import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { Button, memoBesides, NamedPill, Sheet, useLanguage } from '../ui';
import PlacePickers from './PlacePickers';

// The filter by place: a pill that opens the four pickers. Its value is the id of a region at any level, or null.
const PlaceFilter = ({ value, onChange }) => {
  const { t } = useLanguage();
  const name = useReference().nameOf(value);
  const [isOpen, setOpen] = useState(false);
  const label = t('field.place');
  const close = () => setOpen(false);

  return (
    <>
      <NamedPill
        icon="location-outline"
        label={label}
        name={name}
        value={value}
        onChange={onChange}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}
      >
        <PlacePickers value={value} onChange={onChange} />
      </Sheet>
    </>
  );
};

export default memoBesides('onChange', PlaceFilter);
