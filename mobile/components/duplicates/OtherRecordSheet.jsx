import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import StudentResults from '../courses/StudentResults';
import { identityOf } from '../students/identityOf';
import NeedsConnection from '../sync/NeedsConnection';
import { ActionRow, SearchBox, Sheet, Text, useLanguage } from '../ui';

// Finds a student's second record. Until something is typed it lists their likely matches, then their village.
const OtherRecordSheet = ({ student, title, onPick, onClose }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [search, setSearch] = useState('');
  const { id: studentId, fullName, gender, birthDate, villageId, phone } = student;
  const matches = useRead('/likely-matches', { studentId, fullName, gender, birthDate, villageId, phone });
  const results = usePagedRead('/students', search.trim() ? { search } : { regionId: villageId });

  const likely = search.trim() ? [] : (matches.data?.items ?? []);
  const others = results.records.filter(({ id }) => ![student, ...likely].some((shown) => shown.id === id));

  const renderStudent = (other) => (
    <ActionRow title={other.fullName} note={identityOf(reference, format, other)} onPress={() => onPick(other)} />
  );

  return (
    <Sheet tall width={640} scroll={false} title={title} onClose={onClose}>
      <NeedsConnection />
      <Text variant="note" tone="quiet">
        {t('duplicates.findOther', { name: fullName })}
      </Text>
      <SearchBox value={search} onChange={setSearch} placeholder={t('students.search')} />
      <StudentResults
        results={{ ...results, records: [...likely, ...others] }}
        renderStudent={renderStudent}
        style={styles.list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -space.lg } });

export default OtherRecordSheet;
