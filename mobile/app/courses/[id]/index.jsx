import { useLocalSearchParams } from 'expo-router';
import CourseDetail from '../../../components/courses/CourseDetail';
import { foldedRollOf } from '../../../components/courses/RollTab';
import RecordAtAddress from '../../../components/records/RecordAtAddress';
import { useRead } from '../../../hooks/useRead';

// Shows a course.
const CourseScreen = () => {
  const { id } = useLocalSearchParams();
  // Asked for now, the roll is read alongside its course.
  useRead(...foldedRollOf(id));
  return <RecordAtAddress section="courses">{(course) => <CourseDetail course={course} />}</RecordAtAddress>;
};

export default CourseScreen;
