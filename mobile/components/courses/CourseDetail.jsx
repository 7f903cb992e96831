import { router } from 'expo-router';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { refresh } from '../../stores/register';
import InterruptedRollCalls from '../attendance/InterruptedRollCalls';
import { useOpenRecord } from '../records/useOpenRecord';
import HeadCountRow from '../results/HeadCountRow';
import { Button, Columns, Notice, Rows, Screen, Tabs, useIsWide, useLanguage } from '../ui';
import CourseActions from './CourseActions';
import CourseSummary from './CourseSummary';
import RollTab from './RollTab';
import SessionsTab from './SessionsTab';
import StaffTab from './StaffTab';
import { useMayChange } from './useMayChange';

const TABS = [
  { value: 'students', title: 'tabs.students', Content: RollTab },
  { value: 'sessions', title: 'courses.sessions', Content: SessionsTab, namesNoStudent: true },
  { value: 'teachers', title: 'tabs.teachers', Content: StaffTab, namesNoStudent: true },
];

// A course's facts, its people and sessions, and what can be done with it.
const CourseDetail = ({ course }) => {
  const { t, format } = useLanguage();
  const isWide = useIsWide();
  const mayChange = useMayChange(course);
  const mayRead = useCan('read');
  const { filters, setFilters } = useAddressFilters([], ['tab']);
  const tabs = TABS.filter(
    ({ value, namesNoStudent }) => (mayRead || namesNoStudent) && !(course.importedSessions && value === 'sessions'),
  );
  const tab = tabs.find(({ value }) => value === filters.tab) ?? tabs[0];
  const openRollCall = useOpenRecord('courses', 'attendance');
  const isPlanned = course.status === 'planned';
  const edit = {
    label: t('actions.edit'),
    icon: 'create-outline',
    onPress: () => router.push(`/courses/${course.id}/edit`),
  };
  const grid = {
    label: t('grid.title'),
    icon: 'grid-outline',
    onPress: () => router.push(`/courses/${course.id}/grid`),
  };
  const take = mayChange &&
    !isPlanned &&
    !course.importedSessions && {
      label: t('attendance.take'),
      icon: 'checkbox-outline',
      onPress: () => openRollCall(course),
    };

  return (
    <Screen
      title={t('field.course')}
      back="/courses"
      width="detail"
      actions={[mayChange && edit, isWide && take && grid]}
      primaryAction={isWide && take}
      onRefresh={refresh}
    >
      <Columns
        ratio={1.7}
        start={
          <>
            <CourseSummary course={course} />
            {take && <InterruptedRollCalls courseId={course.id} />}
            {take && !isWide && <Button {...take} />}
            {mayChange && isPlanned && (
              <Notice message={t('attendance.opensOn', { date: format.date(course.startDate) })} />
            )}
            {Boolean(course.importedSessions) && (
              <Notice tone="neutral" icon="push-outline" message={t('courses.importedNote')} />
            )}
            {course.status === 'archived' && (
              <Notice tone="neutral" icon="lock-closed-outline" message={t('courses.archive.notice')} />
            )}
            {course.kind === 'awareness' && (
              <Rows>
                <HeadCountRow course={course} mayChange={mayChange} />
              </Rows>
            )}
            <Tabs
              options={tabs.map(({ value, title }) => ({ value, label: t(title) }))}
              value={tab.value}
              onChange={(value) => setFilters({ tab: value })}
            />
            <tab.Content course={course} mayChange={mayChange} />
          </>
        }
        end={<CourseActions course={course} mayChange={mayChange} />}
      />
    </Screen>
  );
};

export default CourseDetail;
