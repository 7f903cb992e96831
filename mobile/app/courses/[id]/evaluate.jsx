import { useLocalSearchParams } from 'expo-router';
import EvaluationForm from '../../../components/courses/EvaluationForm';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

// Evaluates a course's teachers.
const EvaluateScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const course = useRead('/courses/:id', { id });
  const frame = { title: t('courses.evaluation.action'), back: `/courses/${id}?tab=teachers`, width: 'form' };
  return <CourseTask key={id} as={EvaluationForm} frame={frame} queries={{ course }} />;
};

export default EvaluateScreen;
