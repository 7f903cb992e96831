import CourseDetail from '../../../components/courses/CourseDetail';
import RecordLoader from '../../../components/records/RecordLoader';

// Shows a course.
const CourseScreen = () => (
  <RecordLoader section="courses">{(course) => <CourseDetail course={course} />}</RecordLoader>
);

export default CourseScreen;
