import { useLocalSearchParams } from 'expo-router';
import AttendanceGrid from '../../../components/attendance/grid/AttendanceGrid';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

// A course's attendance on all of its days.
const GridScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const queries = {
    course: useRead('/courses/:id', { id }),
    roll: useRead('/courses/:id/enrollments', { id }),
    marks: useRead('/courses/:id/attendance', { id }),
  };
  const frame = { title: t('grid.title'), back: `/courses/${id}?tab=sessions`, width: 'detail' };
  return <CourseTask key={id} needsRoll as={AttendanceGrid} frame={frame} queries={queries} />;
};

export default GridScreen;
