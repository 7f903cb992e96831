import { useLanguage } from '../ui';
import Entry from './Entry';
import { useOpenRecord } from './useOpenRecord';

// A course in a person's record. One held elsewhere doesn't open.
const CourseEntry = ({ course, note, ...entry }) => {
  const { format } = useLanguage();
  const open = useOpenRecord('courses');
  return (
    <Entry
      {...entry}
      title={course.title}
      note={format.parts(format.dateRange(course.startDate, course.endDate), note)}
      onPress={course.elsewhere ? undefined : () => open({ id: course.courseId })}
    />
  );
};

export default CourseEntry;
