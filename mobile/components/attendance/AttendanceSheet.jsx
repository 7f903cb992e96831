import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { textScale } from '../../config/theme';
import { useMayChange } from '../courses/useMayChange';
import { Button, Row, Screen, useLanguage, useLeaveGuard } from '../ui';
import MarkList from './MarkList';
import SessionDatePill from './SessionDatePill';
import { useSaveSheet } from './useSaveSheet';
import { useSheet } from './useSheet';
import WalkIn from './WalkIn';

// Takes a session's attendance, or only shows it to a viewer or for an archived course.
const AttendanceSheet = ({ frame, course, roll, sessions }) => {
  const { t } = useLanguage();
  const sheet = useSheet(course, roll.items);
  const mayMark = useMayChange(course) && !sheet.dateFault;
  const [isAdding, setAdding] = useState(false);
  const [walkInIds, setWalkInIds] = useState([]);
  const leave = useLeaveGuard(sheet.unsavedDates.length > 0);

  const [submit, isSaving] = useSaveSheet(course.id, sheet, () => {
    if (sheet.unsavedDates.length === 0) leave(() => router.dismissTo(frame.back));
  });

  const welcome = (studentId) => {
    sheet.mark(studentId, 'present');
    setWalkInIds((ids) => [...ids, studentId]);
    setAdding(false);
  };

  const datePill = course.status !== 'planned' && (
    <SessionDatePill course={course} sessions={sessions.items} sheet={sheet} />
  );
  // Enlarged text leaves it no room beside the title.
  const isPillInHeader = textScale <= 1;

  const footer = mayMark && sheet.query.data && (
    <Row>
      <Button
        variant="outline"
        icon="person-add-outline"
        label={t('attendance.walkIn.action')}
        onPress={() => setAdding(true)}
      />
      <Button
        label={t('actions.save')}
        disabled={sheet.rows.length === 0 && !sheet.unsavedDates.includes(sheet.date)}
        loading={isSaving}
        onPress={submit}
        style={styles.save}
      />
    </Row>
  );

  return (
    <Screen {...frame} subtitle={course.title} scroll={false} headerEnd={isPillInHeader && datePill} footer={footer}>
      {!isPillInHeader && <Row>{datePill}</Row>}
      {/* A new key clears the search and scrolls to the top, where the newest walk-in is. */}
      <MarkList
        key={`${sheet.date} ${walkInIds.length}`}
        course={course}
        roll={roll.items}
        sheet={sheet}
        walkInIds={walkInIds}
        mayMark={mayMark}
      />
      {isAdding && <WalkIn course={course} roll={roll.items} onEnrolled={welcome} onClose={() => setAdding(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({ save: { flexGrow: 1, minWidth: 140 } });

export default AttendanceSheet;
