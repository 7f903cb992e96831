import { router } from 'expo-router';
import { describeError, EmptyState, Loaded, useLanguage } from '../ui';

// Why a roll call shows no rows, and what to do about it.
const EmptyRollCall = ({ course, rollCall, mayMark, isSearching }) => {
  const { t, format } = useLanguage();

  const reason = () => {
    if (isSearching) return { icon: 'search-outline', title: t('shell.noMatches') };
    if (course.status === 'planned') return { title: t('attendance.opensOn', { date: format.date(course.startDate) }) };
    if (rollCall.dateFault)
      return {
        title: describeError({ code: rollCall.dateFault }),
        message: format.dateRange(course.startDate, course.endDate),
      };
    if (!mayMark) return { title: t('attendance.noMarks') };
    return {
      icon: 'people-outline',
      title: t('courses.roll.empty'),
      message: t('attendance.emptyRoll'),
      action: {
        variant: 'outline',
        label: t('courses.enroll.action'),
        onPress: () => router.push(`/courses/${course.id}/enroll`),
      },
    };
  };

  return <Loaded query={rollCall.query}>{() => <EmptyState icon="calendar-outline" {...reason()} />}</Loaded>;
};

export default EmptyRollCall;
