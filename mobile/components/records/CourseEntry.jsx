import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Icon, Text, Touchable, useLanguage } from '../ui';
import { useOpenRecord } from './useOpenRecord';

// A course in a person's record: its title and dates, one `figure`, and what the person did there as children.
const CourseEntry = ({ course, note, figure, children }) => {
  const { format } = useLanguage();
  const open = useOpenRecord('courses');
  const [Entry, opening] = course.elsewhere ? [View] : [Touchable, { onPress: () => open({ id: course.courseId }) }];
  return (
    <Entry {...opening} style={styles.entry}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.title}>
          {course.title}
        </Text>
        {figure}
        {opening && <Icon name="chevron-forward" size={18} />}
      </View>
      <Text variant="note" tone="quiet">
        {format.parts(format.dateRange(course.startDate, course.endDate), note)}
      </Text>
      {children}
    </Entry>
  );
};

const styles = StyleSheet.create({
  entry: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});

export default CourseEntry;
