import { useLocalSearchParams } from 'expo-router';
import CourseDetail from '../../../components/courses/CourseDetail';
import { foldedRollOf } from '../../../components/courses/foldedRoll';
import RecordLoader from '../../../components/records/RecordLoader';
import { useRead } from '../../../hooks/useRead';

// Shows a course.
const CourseScreen = () => {
  const { id } = useLocalSearchParams();
  // Asked for now, the roll is read alongside its course.
  const roll = useRead(...foldedRollOf(id));
  return (
    <RecordLoader section="courses" opensOnListed>
      {(course) => <CourseDetail course={course} isRollRead={!roll.isPending} />}
    </RecordLoader>
  );
};

export default CourseScreen;
