import { useShowMore } from '../components/records/useShowMore';
import ReviewCard from '../components/review/ReviewCard';
import UnsentElsewhere from '../components/sync/UnsentElsewhere';
import { useReviewCases } from '../components/sync/useReviewCases';
import { EmptyState, Screen, Spinner, Text, useLanguage } from '../components/ui';
import { useRead } from '../hooks/useRead';
import { refresh } from '../stores/register';
import { useSync } from '../stores/syncStore';

const AT_A_TIME = 20;

// What was saved on this device and that the server has not taken.
const NeedsReview = () => {
  const { t } = useLanguage();
  const cases = useReviewCases();
  const isOpening = useSync(({ storage, copy }) => !storage || (storage === 'local' && !copy));
  // Until the lists are read, a card would call its village deleted.
  const hasLists = !useRead('/reference').isPending;
  const [shown, showMore] = useShowMore(hasLists ? cases : [], AT_A_TIME, { step: AT_A_TIME });
  const empty = (
    <EmptyState icon="checkmark-done-outline" title={t('review.empty')} message={t('review.emptyMessage')} />
  );
  const placeholder = isOpening ? <Spinner /> : <UnsentElsewhere>{empty}</UnsentElsewhere>;

  return (
    <Screen title={t('review.title')} back="/sync" width="form" onRefresh={refresh}>
      {cases.length > 0 ? <Text tone="quiet">{t('review.intro')}</Text> : placeholder}
      {shown.map((reviewCase) => (
        <ReviewCard key={reviewCase.id} reviewCase={reviewCase} />
      ))}
      {hasLists ? showMore : cases.length > 0 && <Spinner />}
    </Screen>
  );
};

export default NeedsReview;
