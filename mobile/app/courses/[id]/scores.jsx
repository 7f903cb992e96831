import ScoreTable from '../../../components/results/ScoreTable';
import { useResultQueries } from '../../../components/results/useResultQueries';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';

// Enters a course's test scores.
const ScoresScreen = () => {
  const { t } = useLanguage();
  const { id, queries } = useResultQueries();
  const frame = { title: t('scores.title'), back: `/courses/${id}/results`, width: 'form' };
  return <CourseTask key={id} as={ScoreTable} frame={frame} queries={queries} />;
};

export default ScoresScreen;
