import { useLocalSearchParams } from 'expo-router';
import CourseDetail from '../../../components/courses/CourseDetail';
import RecordLoader from '../../../components/records/RecordLoader';
import { useRead } from '../../../hooks/useRead';

// Shows a course.
const CourseScreen = () => {
  // Asked for now, the roll is read alongside its course.
  useRead('/courses/:id/enrollments', { id: useLocalSearchParams().id });
  return <RecordLoader section="courses">{(course) => <CourseDetail course={course} />}</RecordLoader>;
};

export default CourseScreen;
