import { router } from 'expo-router';
import { useRead } from '../../hooks/useRead';
import { ActionRow, Badge, Rows, useLanguage } from '../ui';

// A course's ways to its attachments, and to photographing its students' undertakings.
const CourseFileRows = ({ course: { id, enrolledCount }, mayChange }) => {
  const { t, format } = useLanguage();
  const count = useRead('/courses/:id/attachments', { id }).data?.total;
  if (!mayChange && !count) return null;

  return (
    <Rows>
      {mayChange && enrolledCount > 0 && (
        <ActionRow
          icon="camera-outline"
          title={t('series.title')}
          onPress={() => router.push(`/courses/${id}/undertakings`)}
        />
      )}
      <ActionRow
        icon="attach-outline"
        title={t('attachments.title')}
        end={count > 0 && <Badge label={format.number(count)} />}
        onPress={() => router.push(`/courses/${id}/attachments`)}
      />
    </Rows>
  );
};

export default CourseFileRows;
