import { useLocalSearchParams } from 'expo-router';
import CourseTask from '../../../components/courses/CourseTask';
import UndertakingSeries from '../../../components/documents/UndertakingSeries';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

// Photographs the undertakings that a course's students have signed.
const UndertakingsScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const course = useRead('/courses/:id', { id });
  const roll = useRead('/courses/:id/enrollments', { id });
  const frame = { title: t('series.title'), back: `/courses/${id}`, width: 'form' };
  return <CourseTask key={id} as={UndertakingSeries} frame={frame} queries={{ course, roll }} />;
};

export default UndertakingsScreen;
