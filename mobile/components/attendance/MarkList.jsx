import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { isTextLarge, space } from '../../config/theme';
import { useUnsent } from '../../hooks/useUnsent';
import { useRollSearch } from '../courses/useRollSearch';
import { Button, confirm, LongList, SearchBox, useIsWide, useLanguage } from '../ui';
import EmptyRollCall from './EmptyRollCall';
import MarkLine, { MarkHeadings } from './MarkLine';
import MarkRow from './MarkRow';
import MarkTally from './MarkTally';
import UnsavedNotice from './UnsavedNotice';

const LONG_ROLL = 12;

const keyOf = (row) => row.student.studentId;

// A roll call's rows under its tally: walk-ins first, then by name. A roll call that is only read leaves out those with no record.
const MarkList = ({ course, roll, rollCall, walkInIds, mayMark }) => {
  const { t, format } = useLanguage();
  const unsent = useUnsent();
  const hasIcons = !useIsWide() && !isTextLarge && mayMark;
  const { searchBox, isFound } = useRollSearch(roll);
  const rows = mayMark ? rollCall.rows : rollCall.rows.filter((row) => row.stored || row.edit);
  const arrival = (row) => walkInIds.lastIndexOf(keyOf(row));
  const shown = rows.filter((row) => isFound(row.student)).sort((first, second) => arrival(second) - arrival(first));

  const discard = async () => {
    const question = {
      title: t('attendance.draft.discardTitle'),
      message: t('attendance.draft.discardMessage', { date: format.date(rollCall.date) }),
      confirmLabel: t('actions.discard'),
      danger: true,
    };
    if (await confirm(question)) rollCall.edit(() => ({}));
  };

  const { date: sessionDate, mark } = rollCall;
  const renderItem = useCallback(
    ({ item: { student, status, marked, edit } }) => {
      const Mark = hasIcons ? MarkLine : MarkRow;
      return (
        <Mark
          student={student}
          status={status}
          marked={marked}
          theirs={edit?.theirs}
          isUnsent={unsent.mark(course.id, student.studentId, sessionDate)}
          onMark={mayMark ? mark : undefined}
        />
      );
    },
    [course.id, hasIcons, mark, mayMark, sessionDate, unsent],
  );

  return (
    <>
      {rollCall.unsavedDates
        .filter((date) => date !== rollCall.date || !mayMark)
        .map((date) => (
          <UnsavedNotice
            key={date}
            date={date}
            onOpen={date !== rollCall.date && rollCall.open}
            style={styles.notice}
          />
        ))}
      {rows.length > 0 && <MarkTally rows={rows} shown={shown} onEdit={mayMark && rollCall.edit} />}
      <LongList
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderItem}
        screenful={10}
        tabIndex={mayMark ? undefined : 0}
        header={
          <>
            {roll.length > LONG_ROLL && <SearchBox {...searchBox} style={styles.search} />}
            {hasIcons && shown.length > 0 && <MarkHeadings />}
          </>
        }
        empty={<EmptyRollCall course={course} rollCall={rollCall} mayMark={mayMark} isSearching={rows.length > 0} />}
        footer={
          rollCall.unsavedDates.includes(rollCall.date) && (
            <Button variant="text" label={t('attendance.draft.discard')} onPress={discard} />
          )
        }
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginTop: space.sm },
  search: { marginBottom: space.sm },
  // Runs past the column's edges, so that the cards' shadows aren't cut.
  list: { marginHorizontal: -space.lg },
  rows: { paddingHorizontal: space.lg, paddingTop: 2, paddingBottom: space.md },
});

export default MarkList;
