import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { textScale } from '../../config/theme';
import { loadDraft } from '../../stores/draftStore';
import { rememberVillage, restoreRecentVillages } from '../../stores/recentVillageStore';
import { useMayChange } from '../courses/useMayChange';
import { Button, Row, Screen, useLanguage, useLeaveGuard } from '../ui';
import MarkList from './MarkList';
import SessionDatePill from './SessionDatePill';
import { useSaveRollCalls } from './useSaveRollCalls';
import { useRollCall } from './useRollCall';
import WalkIn, { walkInDraftOf } from './WalkIn';

// Takes a session's attendance, or only shows it to a viewer or for an archived course.
const RollCall = ({ frame, course, roll, sessions }) => {
  const { t } = useLanguage();
  const rollCall = useRollCall(course, roll.items);
  const mayMark = useMayChange(course) && !rollCall.dateFault;
  const [isAdding, setAdding] = useState(false);
  const [walkInIds, setWalkInIds] = useState([]);
  const leave = useLeaveGuard(rollCall.unsavedDates.length > 0);

  useEffect(() => {
    loadDraft(walkInDraftOf(course.id)).then((halfTyped) => halfTyped && setAdding(true));
  }, [course.id]);

  // The dashboard then lists this course first.
  useEffect(() => {
    if (course.status === 'active') restoreRecentVillages().then(() => rememberVillage(course.villageId));
  }, [course.status, course.villageId]);

  const [submit, isSaving] = useSaveRollCalls(course.id, [rollCall], () => {
    if (rollCall.unsavedDates.length === 0) leave(() => router.dismissTo(frame.back));
  });

  const welcome = (studentId) => {
    rollCall.mark(studentId, 'present');
    setWalkInIds((ids) => [...ids, studentId]);
  };

  const datePill = course.status !== 'planned' && (
    <SessionDatePill course={course} sessions={sessions.items} rollCall={rollCall} />
  );
  // Enlarged text leaves it no room beside the title.
  const isPillInHeader = textScale <= 1;

  const footer = mayMark && rollCall.query.data && (
    <Row>
      <Button
        variant="outline"
        icon="person-add-outline"
        label={t('attendance.walkIn.action')}
        onPress={() => setAdding(true)}
      />
      <Button
        label={t('actions.save')}
        disabled={rollCall.rows.length === 0 && !rollCall.unsavedDates.includes(rollCall.date)}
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
        key={`${rollCall.date} ${walkInIds.length}`}
        course={course}
        roll={roll.items}
        rollCall={rollCall}
        walkInIds={walkInIds}
        mayMark={mayMark}
      />
      {isAdding && mayMark && (
        <WalkIn course={course} roll={roll.items} onEnrolled={welcome} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ save: { flexGrow: 1, minWidth: 140 } });

export default RollCall;
