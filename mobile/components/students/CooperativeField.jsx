import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { cooperativeOptions } from '../places/referenceOptions';
import { Field, OptionList, PickerBox, Sheet, useLanguage } from '../ui';
import { isSearchable } from '../ui/pickers/OptionList';

// A student's cooperative, if any, from a searchable list that starts at their village.
const CooperativeField = ({ ref, label, error, value, villageId, onChange }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const [isOpen, setOpen] = useState(false);

  const pick = (id) => {
    setOpen(false);
    onChange(id);
  };

  return (
    <Field optional label={label} error={error}>
      <PickerBox
        ref={ref}
        label={label}
        text={value && (reference.nameOf(value) || t('places.removed'))}
        placeholder={t('students.noCooperative')}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Sheet title={label} scroll={false} tall={isSearchable(reference.cooperatives)} onClose={() => setOpen(false)}>
          <OptionList options={cooperativeOptions(reference, villageId)} selected={[value]} onPick={pick} />
        </Sheet>
      )}
    </Field>
  );
};

export default CooperativeField;
