import { useState } from 'react';
import RequirePermission from '../../components/accounts/RequirePermission';
import { useShowMore } from '../../components/records/useShowMore';
import ItemSheet from '../../components/reference/ItemSheet';
import MergeSheet from '../../components/reference/MergeSheet';
import ProposalCard from '../../components/reference/ProposalCard';
import { useProposals } from '../../components/reference/useProposals';
import NeedsConnection from '../../components/sync/NeedsConnection';
import { EmptyState, Loaded, Screen, useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';
import { refresh } from '../../stores/register';

// The villages and cooperatives that clerks have proposed, to confirm, rename or merge.
const ProposalsScreen = () => {
  const { t } = useLanguage();
  const { query } = useReference();
  const [proposals, showMore] = useShowMore(useProposals(), 10);
  const [renamed, setRenamed] = useState(null);
  const [merged, setMerged] = useState(null);

  const cards = proposals.map((proposal) => (
    <ProposalCard
      key={proposal.item.id}
      {...proposal}
      onRename={() => setRenamed(proposal)}
      onMerge={() => setMerged(proposal)}
    />
  ));
  const empty = (
    <EmptyState icon="checkmark-done-outline" title={t('proposals.empty')} message={t('proposals.emptyHint')} />
  );

  return (
    <RequirePermission permission="administer">
      <Screen title={t('proposals.title')} back="/settings" width="form" onRefresh={refresh}>
        <NeedsConnection />
        <Loaded query={query}>{() => (cards.length > 0 ? cards : empty)}</Loaded>
        {showMore}
        {renamed && <ItemSheet {...renamed} title={t('actions.rename')} onClose={() => setRenamed(null)} />}
        {merged && <MergeSheet {...merged} onClose={() => setMerged(null)} />}
      </Screen>
    </RequirePermission>
  );
};

export default ProposalsScreen;
