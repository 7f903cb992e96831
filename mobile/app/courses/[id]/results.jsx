import ResultsList from '../../../components/results/ResultsList';
import { useResultQueries } from '../../../components/results/useResultQueries';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';

// Who completed a course, their scores and their certificates.
const ResultsScreen = () => {
  const { t } = useLanguage();
  const { id, queries } = useResultQueries();
  const frame = { title: t('results.title'), back: `/courses/${id}`, width: 'detail' };
  return <CourseTask key={id} readable as={ResultsList} frame={frame} queries={queries} />;
};

export default ResultsScreen;
