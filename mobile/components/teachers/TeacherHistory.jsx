import { useReference } from '../../hooks/useReference';
import CourseEntry from '../records/CourseEntry';
import { Card, Rows, Text, useLanguage } from '../ui';
import ScoreBadge from './ScoreBadge';

// The courses that a teacher taught, newest first, each with their role and its evaluation.
const TeacherHistory = ({ teacher: { history, gender } }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();

  if (history.length === 0) {
    return (
      <Card title={t('teachers.history')}>
        <Text tone="quiet">{t('teachers.noHistory')}</Text>
      </Card>
    );
  }

  return (
    <Rows title={t('teachers.history')}>
      {history.map((course) => (
        <CourseEntry
          key={course.courseId}
          course={course}
          note={format.parts(nameOf(course.villageId), t(`teachers.role.${course.role}.${gender}`))}
          figure={course.score && <ScoreBadge score={format.number(course.score)} />}
        >
          {Boolean(course.comment) && <Text variant="note">{course.comment}</Text>}
          {!course.score && (
            <Text variant="caption" tone="quiet">
              {t('teachers.notEvaluated')}
            </Text>
          )}
        </CourseEntry>
      ))}
    </Rows>
  );
};

export default TeacherHistory;
