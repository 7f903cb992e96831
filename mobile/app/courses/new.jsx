import CourseForm from '../../components/courses/CourseForm';
import CourseTask from '../../components/courses/CourseTask';
import { useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

// Creates a course.
const NewCourseScreen = () => {
  const { t } = useLanguage();
  const frame = { title: t('courses.form.newTitle'), back: '/courses', width: 'form' };
  return <CourseTask as={CourseForm} frame={frame} queries={{ reference: useReference().query }} />;
};

export default NewCourseScreen;
