import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, sizes, space } from '../../config/theme';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useDraft } from '../../hooks/useDraft';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { Badge, Button, notify, OptionRow, Pill, PillRow, Screen, useAction, useLanguage, useLeaveGuard } from '../ui';
import { goBack } from '../ui/screen/goBack';
import CandidateFilters, { CANDIDATE_FILTERS } from './CandidateFilters';
import CandidateRow from './CandidateRow';
import CourseFullNotice from './CourseFullNotice';
import EnrollFromElsewhere from './EnrollFromElsewhere';
import { enroll, freeSeats } from './enrollments';
import NewCandidateSheet from './NewCandidateSheet';
import StudentResults from './StudentResults';

// Picks students from all that the user sees. Ticks stay through every search, and stop at the last seat.
const EnrollPicker = ({ frame, course, roll }) => {
  const { t } = useLanguage();
  const { filters, setFilters } = useAddressFilters(CANDIDATE_FILTERS);
  const found = usePagedRead('/students', filters);
  const enrolledIds = useMemo(() => new Set(roll.items.map(({ studentId }) => studentId)), [roll]);
  const [ticked, setTicked] = useState([]);
  const isLimited = useWorkplaces().length > 0;
  const [isLookingUp, setLookingUp] = useState(false);
  const [isRegistering, setRegistering] = useState(false);
  const [isReviewing, setReviewing] = useState(false);
  // Someone else may have enrolled a ticked student meanwhile.
  const chosen = ticked.filter(({ id }) => !enrolledIds.has(id));
  const chosenIds = chosen.map(({ id }) => id);
  const seatsLeft = freeSeats(course) - chosen.length;
  const candidates = found.records.filter(({ id }) => !enrolledIds.has(id));
  const untickedIn = (students) => students.filter(({ id }) => !chosenIds.includes(id));
  const leave = useLeaveGuard(chosen.length > 0);
  useDraft(`enroll:${course.id}`, {
    value: Object.fromEntries(chosen.map((student) => [student.id, student])),
    isDirty: chosen.length > 0,
    onRestore: (kept) => {
      setTicked(Object.values(kept));
      setReviewing(true);
    },
  });
  if (isReviewing && chosen.length === 0) setReviewing(false);

  const narrow = (changes) => {
    setReviewing(false);
    setFilters(changes);
  };

  const toggle = useStableCallback((...students) => {
    const unticked = untickedIn(students);
    if (unticked.length === 0) setTicked(chosen.filter(({ id }) => !students.some((student) => student.id === id)));
    else if (unticked.length <= seatsLeft) setTicked([...chosen, ...unticked]);
    else notify.warning(t('errors.course_full'));
  });

  const tickNewcomer = (student) => {
    setRegistering(false);
    if (enrolledIds.has(student.id)) return notify.info(t(`courses.enroll.already.${student.gender}`));
    if (!chosenIds.includes(student.id)) toggle(student);
    setReviewing(true);
  };

  const [submit, isSaving] = useAction(async () => {
    try {
      await enroll(course.id, chosenIds);
      notify.success(t('courses.enroll.done', { count: chosenIds.length }));
    } catch (error) {
      if (!error.held) throw error;
      notify.failure(error);
    }
    leave(() => goBack(frame.back));
  });

  const remaining = untickedIn(candidates).length;
  const allFit = found.records.length === found.total && candidates.length > 1 && remaining <= seatsLeft;
  const tickAll = (
    <OptionRow
      multiple
      label={t('courses.enroll.selectAll', { count: candidates.length })}
      checked={remaining === 0}
      onPress={() => toggle(...candidates)}
    />
  );
  const footer = (
    <Button
      label={t('courses.enroll.confirm', { count: chosen.length })}
      disabled={chosen.length === 0 && !isSaving}
      loading={isSaving}
      onPress={submit}
    />
  );

  return (
    <Screen {...frame} subtitle={course.title} scroll={false} footer={footer}>
      <View style={styles.tools}>
        <CandidateFilters filters={filters} nearId={course.villageId} onChange={narrow} />
        {freeSeats(course) === 0 ? (
          <CourseFullNotice course={course} />
        ) : (
          // One line, so that the first tick doesn't move the list under the finger.
          <PillRow>
            <View aria-live="polite" style={styles.seats}>
              <Badge
                tone={seatsLeft > 0 ? 'info' : 'warning'}
                label={seatsLeft > 0 ? t('courses.enroll.seatsLeft', { count: seatsLeft }) : t('errors.course_full')}
              />
            </View>
            {chosen.length > 0 && (
              <Pill
                icon="checkmark"
                label={t('shell.selected', { count: chosen.length })}
                active={isReviewing}
                onPress={() => setReviewing(!isReviewing)}
              />
            )}
            {isLimited && (
              <Pill icon="globe-outline" label={t('access.lookup.title')} onPress={() => setLookingUp(true)} />
            )}
          </PillRow>
        )}
      </View>
      <StudentResults
        results={isReviewing ? { query: found.query, records: chosen } : found}
        renderStudent={(student) => (
          <CandidateRow
            student={student}
            isEnrolled={enrolledIds.has(student.id)}
            isTicked={chosenIds.includes(student.id)}
            onToggle={toggle}
          />
        )}
        emptyAction={{ icon: 'add', label: t('attendance.walkIn.register'), onPress: () => setRegistering(true) }}
        header={allFit && !isReviewing && tickAll}
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
      {isRegistering && (
        <NewCandidateSheet
          course={course}
          search={filters.search}
          onPick={tickNewcomer}
          onClose={() => setRegistering(false)}
        />
      )}
      {isLookingUp && <EnrollFromElsewhere courseId={course.id} onClose={() => setLookingUp(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: { gap: space.md, paddingVertical: space.md },
  seats: { minHeight: sizes.touch, justifyContent: 'center' },
  list: { ...cardSurface, flexGrow: 0, marginBottom: space.md },
  rows: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

export default EnrollPicker;
