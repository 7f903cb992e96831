import { useLocalSearchParams } from 'expo-router';
import CourseDetail from '../../../components/courses/CourseDetail';
import { foldedRollOf, listedCourse } from '../../../components/courses/firstReads';
import RecordLoader from '../../../components/records/RecordLoader';
import { useRead } from '../../../hooks/useRead';

// Shows a course.
const CourseScreen = () => {
  const { id } = useLocalSearchParams();
  // Asked for now, the roll is read alongside its course.
  useRead(...foldedRollOf(id));
  return (
    <RecordLoader section="courses" placeholder={() => listedCourse(id)}>
      {(course) => <CourseDetail course={course} />}
    </RecordLoader>
  );
};

export default CourseScreen;
