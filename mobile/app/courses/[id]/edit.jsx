import { useLocalSearchParams } from 'expo-router';
import CourseForm from '../../../components/courses/CourseForm';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { useReference } from '../../../hooks/useReference';

// Edits a course.
const EditCourseScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const queries = { course: useRead('/courses/:id', { id }), reference: useReference().query };
  const frame = { title: t('courses.form.editTitle'), back: `/courses/${id}`, width: 'form' };
  return <CourseTask key={id} as={CourseForm} frame={frame} queries={queries} />;
};

export default EditCourseScreen;
