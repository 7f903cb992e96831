import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKS } from '../../../../common/rules/attendance.js';
import { cardSurface, space } from '../../../config/theme';
import { Button, EmptyState, IconButton, Notice, Screen, ScrollArea, Text, useLanguage, useLeaveGuard } from '../../ui';
import { markWord } from '../markLooks';
import MarkTally from '../MarkTally';
import { useSaveRollCalls } from '../useSaveRollCalls';
import GridRow, { DAY_WIDTH, NAME_WIDTH } from './GridRow';
import { useGrid } from './useGrid';

// Whole pages, since the cursor must be able to land on any row at once.
const NAMES_A_PAGE = 50;

const pageStart = (index, size) => index - (index % size);

const Headings = ({ dates, cursorDate, onEarlier, onLater }) => {
  const { t, format } = useLanguage();
  return (
    <View style={styles.headings}>
      <View style={styles.pager}>
        {(onEarlier || onLater) && (
          <>
            <IconButton icon="chevron-back" label={t('grid.earlier')} disabled={!onEarlier} onPress={onEarlier} />
            <IconButton icon="chevron-forward" label={t('grid.later')} disabled={!onLater} onPress={onLater} />
          </>
        )}
      </View>
      {dates.map((date) => (
        <View key={date} style={styles.day}>
          {format
            .weekdayDate(date)
            .split(' ')
            .map((word, line) => (
              <Text
                key={line}
                center
                variant={line === 1 ? 'label' : 'caption'}
                tone={date === cursorDate ? 'info' : 'quiet'}
              >
                {word}
              </Text>
            ))}
        </View>
      ))}
    </View>
  );
};

// A course's students by its days, for keying in a paper register. A day that is left empty is no session.
const AttendanceGrid = ({ frame, course, roll: { items: roll }, marks }) => {
  const { t, format } = useLanguage();
  const { dates, unsavedDates, cursor, place, rollCallOn, moveTo, onKeyDown, onPress } = useGrid(
    course,
    roll,
    marks.items,
  );
  const [daysAPage, setDaysAPage] = useState(1);
  const leave = useLeaveGuard(unsavedDates.length > 0);
  const unsaved = unsavedDates.map(rollCallOn);
  const [submit, isSaving] = useSaveRollCalls(course.id, unsaved, () => {
    if (unsavedDates.length === 0) leave(() => router.dismissTo(frame.back));
  });

  if (dates.length === 0 || roll.length === 0) {
    const title =
      roll.length === 0 ? t('courses.roll.empty') : t('attendance.opensOn', { date: format.date(course.startDate) });
    return (
      <Screen {...frame} subtitle={course.title}>
        <EmptyState icon="calendar-outline" title={title} />
      </Screen>
    );
  }

  const [firstRow, firstDay] = [pageStart(cursor.row, NAMES_A_PAGE), pageStart(cursor.day, daysAPage)];
  const shown = dates.slice(firstDay, firstDay + daysAPage).map(rollCallOn);
  const current = shown[cursor.day - firstDay];
  const fillDay = (update) => {
    current.edit(update);
    moveTo(cursor);
  };
  const turnTo = (day) => (dates[day] ? () => moveTo({ ...cursor, day }) : undefined);
  const namesFrom = (row, label) =>
    roll[row] && <Button variant="text" label={t(label)} onPress={() => moveTo({ ...cursor, row })} />;
  const fitDays = ({ nativeEvent: { layout } }) =>
    setDaysAPage(Math.max(1, Math.floor((layout.width - NAME_WIDTH - space.lg) / DAY_WIDTH)));
  const contested = unsaved.flatMap(({ date, rows }) =>
    rows
      .filter(({ edit }) => edit?.theirs)
      .map(({ student, edit }) =>
        format.parts(
          student.fullName,
          format.date(date),
          t('courses.form.savedElsewhere', { value: markWord(t, student, edit.theirs) }),
        ),
      ),
  );

  return (
    <Screen
      {...frame}
      subtitle={course.title}
      scroll={false}
      footer={<Button label={t('actions.save')} loading={isSaving} onPress={submit} />}
    >
      <Text variant="note" tone="quiet">
        {t('grid.keys', Object.fromEntries(MARKS.map((mark) => [mark, t(`mark.${mark}`)])))}
      </Text>
      {contested.length > 0 && <Notice tone="warning" message={contested.join('\n')} />}
      <View style={styles.tally}>
        <Text variant="strong">{format.weekdayDate(current.date)}</Text>
        <View style={styles.counts}>
          <MarkTally rows={current.isBegun ? current.rows : []} shown={current.rows} onEdit={fillDay} />
        </View>
      </View>
      <View style={styles.grid} onLayout={fitDays}>
        <Headings
          dates={shown.map(({ date }) => date)}
          cursorDate={current.date}
          onEarlier={turnTo(firstDay - daysAPage)}
          onLater={turnTo(firstDay + daysAPage)}
        />
        <ScrollArea>
          {namesFrom(firstRow - 1, 'grid.previousNames')}
          <View onKeyDownCapture={onKeyDown}>
            {roll.slice(firstRow, firstRow + NAMES_A_PAGE).map((student, index) => (
              <GridRow
                key={student.studentId}
                student={student}
                row={firstRow + index}
                rollCalls={shown}
                cursorDate={firstRow + index === cursor.row && current.date}
                place={place}
                onPress={onPress}
              />
            ))}
          </View>
          {namesFrom(firstRow + NAMES_A_PAGE, 'grid.nextNames')}
        </ScrollArea>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  counts: { flexGrow: 1, flexBasis: 300 },
  grid: { ...cardSurface, flexShrink: 1, overflow: 'hidden', marginBottom: space.md },
  headings: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  pager: { width: NAME_WIDTH, flexDirection: 'row' },
  day: { width: DAY_WIDTH },
});

export default AttendanceGrid;
