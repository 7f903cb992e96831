import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import ProposalSheet from '../places/ProposalSheet';
import { cooperativeOptions } from '../places/referenceOptions';
import VillageField from '../places/VillageField';
import { Button, Field, OptionList, PickerBox, Sheet, useLanguage } from '../ui';
import { isSearchable } from '../ui/pickers/OptionList';

// A student's cooperative, if any, from a searchable list that starts at their village. One that isn't listed can be proposed.
const CooperativeField = ({ ref, label, error, value, villageId, onChange }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const [isOpen, setOpen] = useState(false);
  const [isProposing, setProposing] = useState(false);

  const pick = (id) => {
    setOpen(false);
    setProposing(false);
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
        <Sheet
          title={label}
          scroll={false}
          tall={isSearchable(reference.cooperatives)}
          footer={
            <Button
              variant="outline"
              icon="add"
              label={t('proposals.add.cooperatives')}
              onPress={() => setProposing(true)}
            />
          }
          onClose={() => setOpen(false)}
        >
          <OptionList
            options={cooperativeOptions(reference, villageId)}
            selected={[reference.find(value)?.id]}
            emptyMessage={t('reference.empty.cooperatives')}
            onPick={pick}
          />
          {isProposing && (
            <ProposalSheet
              table="cooperatives"
              start={{ name: '', villageId }}
              parentField={{ name: 'villageId', as: VillageField, ownOnly: true }}
              onPick={pick}
              onClose={() => setProposing(false)}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
};

export default CooperativeField;
