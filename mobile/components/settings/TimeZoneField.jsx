import { useState } from 'react';
import { usePublicRead } from '../../hooks/usePublicRead';
import { Field, Loaded, OptionList, PickerBox, Sheet, useLanguage } from '../ui';

// One of the server's time zones, found by its city or by its country in the user's language.
const TimeZoneField = ({ ref, label, hint, error, value, onChange }) => {
  const { language, format } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const zones = usePublicRead('/time-zones', { lang: language });
  const optionOf = ({ id, country }) => ({ value: id, label: format.parts(id.replaceAll('_', ' '), country) });
  const pick = (id) => {
    onChange(id);
    setOpen(false);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        ref={ref}
        label={label}
        text={value && optionOf({ id: value }).label}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={isOpen} title={label} scroll={false} onClose={() => setOpen(false)}>
        <Loaded query={zones}>
          {({ items }) => <OptionList options={items.map(optionOf)} selected={[value]} onPick={pick} />}
        </Loaded>
      </Sheet>
    </Field>
  );
};

export default TimeZoneField;
