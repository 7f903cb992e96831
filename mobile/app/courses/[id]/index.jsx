import { useLocalSearchParams } from 'expo-router';
import CourseDetail from '../../../components/courses/CourseDetail';
import RecordAtAddress from '../../../components/records/RecordAtAddress';
import { foldedRollOf } from '../../../components/records/recordReads';
import { useCan } from '../../../hooks/useCan';
import { useRead } from '../../../hooks/useRead';

// Shows a course.
const CourseScreen = () => {
  const { id } = useLocalSearchParams();
  const mayRead = useCan('read');
  const roll = useRead(...foldedRollOf(id), { enabled: mayRead });
  return (
    <RecordAtAddress section="courses" parts={mayRead && { roll }}>
      {(course) => <CourseDetail course={course} />}
    </RecordAtAddress>
  );
};

export default CourseScreen;
