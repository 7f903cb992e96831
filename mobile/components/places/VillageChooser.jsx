import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { rememberVillage, useRecentVillages } from '../../stores/recentVillageStore';
import { Loaded } from '../ui';
import MunicipalityField from './MunicipalityField';
import ProposalSheet from './ProposalSheet';
import VillageList from './VillageList';
import { hasMunicipalities } from './villageSearch';

// Picks a village, or proposes one that isn't listed. Goes in a tall Sheet with `scroll={false}`.
const VillageChooser = ({ value, onPick }) => {
  const reference = useReference();
  const { ids: recentIds } = useRecentVillages();
  const [proposal, setProposal] = useState(null);

  const pick = (id) => {
    rememberVillage(id);
    onPick(id);
  };
  const propose = (name) => setProposal({ name, parentId: reference.find(value ?? recentIds[0])?.parentId ?? null });

  return (
    <>
      <Loaded query={reference.query}>
        {() => (
          <VillageList
            value={value}
            recentIds={recentIds}
            onPick={pick}
            onPropose={hasMunicipalities(reference) && propose}
          />
        )}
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
    </>
  );
};

export default VillageChooser;
