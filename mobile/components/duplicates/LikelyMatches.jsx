import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { samePhone } from '../../../common/rules/phones.js';
import { cleanNationalId } from '../../../common/rules/text.js';
import { colors, radius } from '../../config/theme';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { useDialogs } from '../../stores/dialogStore';
import { identityOf } from '../students/identityOf';
import { fromFormValues } from '../students/useStudentEditor';
import { ActionRow, Notice, useLanguage } from '../ui';
import StudentPeek from './StudentPeek';

// Warns, while a student is typed, of those already registered whom they are likely to be. It never blocks a save.
// Those found `byNumber`, a phone or national ID, are shown apart, since those fields are a screen below the name.
const LikelyMatches = ({ control, studentId, byNumber = false, onPick }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const [peek, setPeek] = useState(null);
  const { fullName, gender, birthDate, villageId, phone, nationalId } = fromFormValues(
    useWatch({ control }),
    useToday(),
  );
  // Once saved, the person would match their own new record.
  const isAsking = !useFormState({ control }).isSubmitting && fullName.trim().length > 2;
  const person = { fullName, gender, birthDate, villageId, phone, nationalId, studentId };
  const { data } = useRead('/likely-matches', person, {
    enabled: isAsking,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const sharesNumber = (other) => samePhone(other.phone, phone) || other.nationalId === cleanNationalId(nationalId);
  const matches = data?.items.filter((other) => sharesNumber(other) === byNumber) ?? [];
  if (!isAsking || matches.length === 0) return null;

  const picking = onPick && { label: t('duplicates.pickThis'), onPress: onPick };
  const opening = { label: t('duplicates.openRecord'), onPress: ({ id }) => router.push(`/students/${id}`) };
  // From a form in a sheet, the record's screen would open behind that sheet.
  const action = picking ?? (peek?.isOverSheet ? null : opening);

  return (
    <View style={styles.warning}>
      <Notice tone="warning" icon="people-outline" title={t('duplicates.warning')} style={styles.notice} />
      {matches.map((student) => (
        <ActionRow
          key={student.id}
          title={student.fullName}
          note={identityOf(reference, format, student)}
          onPress={() => setPeek({ id: student.id, isOverSheet: useDialogs.getState().sheets.length > 0 })}
        />
      ))}
      {peek && <StudentPeek id={peek.id} action={action} onClose={() => setPeek(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  warning: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  notice: { borderRadius: 0 },
});

export default LikelyMatches;
