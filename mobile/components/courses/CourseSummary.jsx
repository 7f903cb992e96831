import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Card, Row, Text, useLanguage } from '../ui';
import CourseStatusBadge from './CourseStatusBadge';
import { placeOf } from './placeOf';
import IconLine from './IconLine';

// A course's facts and its three figures.
const CourseSummary = ({ course }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const { enrolledCount: enrolled, capacity, sessionCount, plannedSessions } = course;
  const sessions =
    plannedSessions > sessionCount
      ? t('courses.sessionsOfPlan', { sessionCount, plannedSessions })
      : format.number(sessionCount);
  const figures = [
    [t('courses.underFigure.enrolled', { count: enrolled }), t('courses.seats', { enrolled, capacity })],
    [t('courses.underFigure.sessions', { count: sessionCount }), sessions],
    [t('field.attendance'), format.percent(course.attendanceRate)],
  ];

  return (
    <Card>
      <View>
        <View style={styles.top}>
          <Text role="heading" aria-level={2} variant="heading" selectable style={styles.title}>
            {course.title}
          </Text>
          <CourseStatusBadge course={course} />
        </View>
        <IconLine
          icon="calendar-outline"
          text={format.parts(format.dateRange(course.startDate, course.endDate), t(`courseKind.${course.kind}`))}
        />
        <IconLine icon="location-outline" text={placeOf(reference, format, course.villageId)} />
        <IconLine
          icon="fish-outline"
          text={format.parts(...[course.specialtyId, ...course.subjectIds].map(reference.nameOf))}
        />
        {course.projectId && <IconLine icon="flag-outline" text={reference.nameOf(course.projectId)} />}
      </View>
      <Row testID="course-figures">
        {figures.map(([label, figure]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="title" center>
              {figure}
            </Text>
            <Text variant="note" tone="quiet" center>
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, marginBottom: 2 },
  title: { flex: 1 },
  figure: { flexGrow: 1, minWidth: '30%' },
});

export default CourseSummary;
