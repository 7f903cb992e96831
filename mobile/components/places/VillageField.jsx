import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { rememberVillage, restoreRecentVillages, useRecentVillages } from '../../stores/recentVillageStore';
import { Field, Loaded, PickerBox, Sheet, useLanguage } from '../ui';
import MunicipalityField from './MunicipalityField';
import ProposalSheet from './ProposalSheet';
import VillageList from './VillageList';
import { placesAbove } from './villageSearch';

// One village out of thousands, with its path underneath. One that isn't listed can be proposed.
const VillageField = ({ ref, label, error, hint, value, onChange, disabled, style }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const { ids: recentIds } = useRecentVillages();
  const [isOpen, setOpen] = useState(false);
  const [proposal, setProposal] = useState(null);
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
    setProposal(null);
    rememberVillage(id);
    onChange(id);
  };

  const propose = (name) => setProposal({ name, parentId: reference.find(value ?? recentIds[0])?.parentId ?? null });
  const canPropose = isOpen && reference.regions.some(({ level }) => level === 'municipality');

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
        <Loaded query={reference.query}>
          {() => <VillageList value={value} recentIds={recentIds} onPick={pick} onPropose={canPropose && propose} />}
        </Loaded>
        {proposal && (
          <ProposalSheet
            table="regions"
            start={proposal}
            parentField={{ name: 'parentId', as: MunicipalityField }}
            onPick={pick}
            onClose={() => setProposal(null)}
          />
        )}
      </Sheet>
    </Field>
  );
};

export default VillageField;
