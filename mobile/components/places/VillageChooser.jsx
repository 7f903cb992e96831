import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { useOwnRegions } from '../../hooks/useWorkplaces';
import { rememberVillage, useRecentVillages } from '../../stores/recentVillageStore';
import { Loaded } from '../ui';
import MunicipalityField from './MunicipalityField';
import ProposalSheet from './ProposalSheet';
import VillageList from './VillageList';

// Picks a village, or proposes one that isn't listed. Goes in a tall Sheet with `scroll={false}`.
// With `ownOnly`, it lists only the villages in the user's places.
const VillageChooser = ({ value, ownOnly, onPick }) => {
  const reference = useReference();
  const { isWithin } = useOwnRegions();
  const { ids: recentIds } = useRecentVillages();
  const [proposal, setProposal] = useState(null);

  const pick = (id) => {
    rememberVillage(id);
    onPick(id);
  };
  const mayPropose = reference.regions.some(({ id, level }) => level === 'municipality' && isWithin(id));
  const propose = (name) => {
    const parentId = reference.find(value ?? recentIds[0])?.parentId;
    setProposal({ name, parentId: parentId && isWithin(parentId) ? parentId : null });
  };

  return (
    <>
      <Loaded query={reference.query}>
        {() => (
          <VillageList
            value={value}
            recentIds={recentIds}
            isOffered={ownOnly ? isWithin : undefined}
            onPick={pick}
            onPropose={mayPropose && propose}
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
