import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import StudentResults from '../courses/StudentResults';
import { ActionRow, Badge, SearchBox, Text, useLanguage } from '../ui';

// Searches the whole register. Until something is typed it lists the course's own village.
const WalkInSearch = ({ search, onSearch, villageId, isEnrolled, onPick }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const results = usePagedRead('/students', search.trim() ? { search } : { regionId: villageId });

  const renderStudent = (student) => (
    <ActionRow
      title={student.fullName}
      note={identityOf(reference, format, student)}
      end={isEnrolled(student.id) && <Badge label={t(`courses.enroll.already.${student.gender}`)} />}
      onPress={() => onPick(student)}
    />
  );

  return (
    <>
      <SearchBox autoFocus value={search} onChange={onSearch} placeholder={t('students.search')} />
      <Text variant="note" tone="quiet">
        {t('attendance.walkIn.hint')}
      </Text>
      <StudentResults results={results} renderStudent={renderStudent} style={styles.list} />
    </>
  );
};

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -space.lg } });

export default WalkInSearch;
