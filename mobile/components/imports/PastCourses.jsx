import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { ActionRow, Badge, Text, useLanguage } from '../ui';
import LongRows from './LongRows';

// The courses that a file's rows make up, where a title typed in two ways shows as two.
const PastCourses = ({ preview: { courses = [], unknown } }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  if (courses.length === 0) return null;

  const nameOf = (id) => id && (reference.nameOf(id) || unknown.find(({ to }) => to === id)?.value);
  const renderCourse = ({ row, id, title, startDate, endDate, sessions, kind, count, ...course }) => (
    <ActionRow
      key={row}
      title={title}
      note={format.parts(
        format.dateRange(startDate, endDate),
        nameOf(course.villageId),
        t(`courseKind.${kind}`),
        nameOf(course.specialtyId),
        nameOf(course.projectId),
        t('imports.pastCourses.sessions', { number: format.number(sessions) }),
        id && t('imports.pastCourses.known'),
      )}
      end={<Badge tone="success" icon="people-outline" label={format.number(count)} />}
    />
  );

  return (
    <LongRows title={t('imports.pastCourses.title')} items={courses} renderItem={renderCourse}>
      <Text variant="note" tone="quiet" style={styles.note}>
        {t('imports.pastCourses.note')}
      </Text>
    </LongRows>
  );
};

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingBottom: space.md } });

export default PastCourses;
