import { useLocalSearchParams } from 'expo-router';
import EnrollPicker from '../../../components/courses/EnrollPicker';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

// Enrolls students in a course.
const EnrollScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const queries = { course: useRead('/courses/:id', { id }), roll: useRead('/courses/:id/enrollments', { id }) };
  const frame = { title: t('courses.enroll.action'), back: `/courses/${id}`, width: 'detail' };
  return <CourseTask key={id} needsRoll as={EnrollPicker} frame={frame} queries={queries} />;
};

export default EnrollScreen;
