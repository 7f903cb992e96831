import { router } from 'expo-router';
import { useRead } from '../../hooks/useRead';
import { ActionRow, useLanguage } from '../ui';
import StandingBadge from '../certificates/StandingBadge';

const NEEDING_ACTION = ['flagged', 'due'];

// The course screen's way to the results. It says when a certificate needs someone's attention.
const CourseResultsRow = ({ course }) => {
  const { t } = useLanguage();
  const { data } = useRead('/courses/:id/results', { id: course.id });
  // The certificates of past years were settled in their time.
  const watched = course.importedSessions ? ['flagged'] : NEEDING_ACTION;
  const standing = watched.find((wanted) => data?.items.some((item) => item.standing === wanted));
  return (
    <ActionRow
      icon="ribbon-outline"
      title={t('results.title')}
      end={standing && <StandingBadge standing={standing} />}
      onPress={() => router.push(`/courses/${course.id}/results`)}
    />
  );
};

export default CourseResultsRow;
