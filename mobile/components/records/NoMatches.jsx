import { EmptyState, useLanguage } from '../ui';

// A list that is empty only because of its search or filters.
const NoMatches = ({ title, onClear }) => {
  const { t } = useLanguage();
  const action = { label: t('actions.clearFilters'), variant: 'outline', onPress: onClear };
  return <EmptyState icon="search-outline" title={title} message={t('students.noMatchesHint')} action={action} />;
};

export default NoMatches;
