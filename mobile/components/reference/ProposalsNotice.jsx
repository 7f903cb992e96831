import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { Notice, useLanguage } from '../ui';
import { useProposals } from './useProposals';

// Tells an administrator that proposals are waiting, if any are.
const ProposalsNotice = () => {
  const { t, format } = useLanguage();
  const { length } = useProposals();
  if (!useCan('administer') || length === 0) return null;

  const action = { label: t('proposals.open'), onPress: () => router.push('/settings/proposals') };
  return (
    <Notice
      icon="location-outline"
      message={t('proposals.waiting', { number: format.number(length) })}
      action={action}
    />
  );
};

export default ProposalsNotice;
