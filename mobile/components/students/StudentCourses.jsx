import { MARKS } from '../../../common/rules/attendance.js';
import { useCan } from '../../hooks/useCan';
import { MARK_LOOKS } from '../attendance/markLooks';
import CourseEntry from '../records/CourseEntry';
import { Badge, Card, Row, Rows, Text, useLanguage } from '../ui';

// The courses that a student is enrolled in, newest first, with their attendance in each.
const StudentCourses = ({ student: { enrollments, gender } }) => {
  const { t, format } = useLanguage();
  const mayEnroll = useCan('edit');

  if (enrollments.length === 0) {
    return (
      <Card title={t('tabs.courses')}>
        <Text tone="quiet">
          {t(`students.noCourses.${gender}`)}. {mayEnroll && t('students.noCoursesHint')}
        </Text>
      </Card>
    );
  }

  return (
    <Rows title={t('tabs.courses')}>
      {enrollments.map((enrollment) => (
        <CourseEntry
          key={enrollment.courseId}
          course={enrollment}
          note={format.parts(t(`courseStatus.${enrollment.status}`), enrollment.elsewhere && t('access.heldElsewhere'))}
          figure={<Text variant="strong">{format.percent(enrollment.attendanceRate)}</Text>}
        >
          <Row gap={6}>
            {MARKS.filter((mark) => enrollment[`${mark}Count`] > 0).map((mark) => (
              <Badge
                key={mark}
                tone={MARK_LOOKS[mark].tone}
                label={t(`students.marks.${mark}`, { count: enrollment[`${mark}Count`] })}
              />
            ))}
          </Row>
        </CourseEntry>
      ))}
    </Rows>
  );
};

export default StudentCourses;
