import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, sizes, space } from '../../config/theme';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useStableCallback } from '../../hooks/useStableCallback';
import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import GenderFilter from '../filters/GenderFilter';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import { Badge, Button, FilterBar, notify, Pill, Row, Screen, useAction, useLanguage, useLeaveGuard } from '../ui';
import { goBack } from '../ui/goBack';
import CandidateRow from './CandidateRow';
import CourseFullNotice from './CourseFullNotice';
import { enroll, freeSeats } from './enrollments';
import StudentResults from './StudentResults';

const FILTERS = ['search', 'regionId', 'cooperativeId', 'specialtyId', 'gender'];

// Picks students from the whole register. Ticks stay through every search, and stop at the last seat.
const EnrollPicker = ({ frame, course, roll }) => {
  const { t } = useLanguage();
  const { filters, setFilters } = useAddressFilters(FILTERS);
  const found = usePagedRead('/students', filters);
  const enrolledIds = useMemo(() => new Set(roll.items.map(({ studentId }) => studentId)), [roll]);
  const [ticked, setTicked] = useState([]);
  const [isReviewing, setReviewing] = useState(false);
  // Someone else may have enrolled a ticked student meanwhile.
  const chosen = ticked.filter(({ id }) => !enrolledIds.has(id));
  const chosenIds = chosen.map(({ id }) => id);
  const seatsLeft = freeSeats(course) - chosen.length;
  const showsChosen = isReviewing && chosen.length > 0;
  const others = found.records.filter(({ id }) => !enrolledIds.has(id) && !chosenIds.includes(id));
  const mayTickAll =
    !showsChosen && found.records.length === found.total && others.length > 1 && others.length <= seatsLeft;
  const leave = useLeaveGuard(chosen.length > 0);

  const bind = bindFilters(filters, (changes) => {
    setReviewing(false);
    setFilters(changes);
  });

  const tick = (students) => {
    setReviewing(false);
    setTicked([...chosen, ...students]);
  };

  const toggle = useStableCallback((student) => {
    if (chosenIds.includes(student.id)) setTicked(chosen.filter(({ id }) => id !== student.id));
    else if (seatsLeft > 0) tick([student]);
    else notify.warning(t('errors.course_full'));
  });

  const [submit, isSaving] = useAction(async () => {
    await enroll(course.id, chosenIds);
    notify.success(t('courses.enroll.done', { count: chosenIds.length }));
    leave(() => goBack(frame.back));
  });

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
        <FilterBar search={{ ...bind('search'), placeholder: t('students.search') }}>
          {chosen.length > 0 && (
            <Pill
              icon="checkmark"
              label={t('shell.selected', { count: chosen.length })}
              active={showsChosen}
              onPress={() => setReviewing(!showsChosen)}
            />
          )}
          <PlaceFilter {...bind('regionId')} />
          <CooperativeFilter {...bind('cooperativeId')} regionId={filters.regionId ?? course.villageId} />
          <SpecialtyFilter {...bind('specialtyId')} />
          <GenderFilter {...bind('gender')} />
        </FilterBar>
        {freeSeats(course) === 0 ? (
          <CourseFullNotice />
        ) : (
          <Row spread aria-live="polite" style={styles.seats}>
            <Badge
              tone={seatsLeft > 0 ? 'info' : 'warning'}
              label={seatsLeft > 0 ? t('courses.enroll.seatsLeft', { count: seatsLeft }) : t('errors.course_full')}
            />
            {mayTickAll && (
              <Button
                variant="text"
                label={t('courses.enroll.selectAll', { count: others.length })}
                onPress={() => tick(others)}
              />
            )}
          </Row>
        )}
      </View>
      <StudentResults
        results={showsChosen ? { query: found.query, records: chosen } : found}
        renderStudent={(student) => (
          <CandidateRow
            student={student}
            isEnrolled={enrolledIds.has(student.id)}
            isTicked={chosenIds.includes(student.id)}
            onToggle={toggle}
          />
        )}
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: { gap: space.md, paddingVertical: space.md },
  seats: { minHeight: sizes.touch, marginTop: -space.xs, marginBottom: -space.sm },
  list: { ...cardSurface, flexGrow: 0, marginBottom: space.md },
  rows: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

export default EnrollPicker;
