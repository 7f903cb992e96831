import { useLocalSearchParams } from 'expo-router';
import RollCall from '../../../components/attendance/RollCall';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

// A save changes everyone's figures, which a roll call doesn't show. Without them, it draws no row again.
const withoutFigures = ({ items }) => ({
  items: items.map(
    ({ presentCount, absentCount, excusedCount, attendanceRate, firstPresentOn, lastPresentOn, ...student }) => student,
  ),
});

// A course's attendance on one date.
const AttendanceScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const queries = {
    course: useRead('/courses/:id', { id }),
    roll: useRead('/courses/:id/enrollments', { id }, { select: withoutFigures }),
    sessions: useRead('/courses/:id/sessions', { id }),
    // The roll call fixes its date as it opens, so it waits for the organisation's time zone.
    settings: useRead('/settings'),
  };
  const frame = { title: t('field.attendance'), back: `/courses/${id}?tab=sessions`, width: 'detail' };
  return <CourseTask key={id} readable needsRoll as={RollCall} frame={frame} queries={queries} />;
};

export default AttendanceScreen;
