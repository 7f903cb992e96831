import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKS } from '../../../common/rules/attendance.js';
import { distinctName } from '../../../common/rules/namesakes.js';
import { cardSurface, space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import UnsentBadge from '../sync/UnsentBadge';
import { Badge, ChoiceField, Text, useIsWide, useLanguage } from '../ui';
import { MARK_LOOKS, markWord } from './markLooks';

export const Identity = ({ student }) => (
  <Text variant="note" tone="quiet">
    {identityOf(useReference(), useLanguage().format, student)}
  </Text>
);

// One student's mark. Without `onMark` it is only read. Absent by default is grey, so that rows not yet called stand out.
const MarkRow = ({ student, status, marked, theirs, isUnsent, onMark }) => {
  const { t, format } = useLanguage();
  const isOneLine = useIsWide() || !onMark;
  const wordFor = (mark) => markWord(t, student, mark);
  const optionOf = (value) => ({
    value,
    label: wordFor(value),
    ...(marked ? MARK_LOOKS[value] : { tone: 'neutral', icon: null }),
  });

  return (
    <View style={[styles.card, isOneLine && styles.line]}>
      <View style={[styles.line, isOneLine && styles.fill]}>
        <View style={styles.fill}>
          <Text variant="strong">{student.fullName}</Text>
          {student.namesake && <Identity student={student} />}
        </View>
        {!status && <Badge label={t('attendance.notRecorded')} />}
        {isUnsent && <UnsentBadge iconOnly />}
      </View>
      {onMark ? (
        <ChoiceField
          aria-label={distinctName(student, format)}
          options={MARKS.map(optionOf)}
          value={status}
          error={theirs && t('courses.form.savedElsewhere', { value: wordFor(theirs) })}
          onChange={(mark) => onMark(student.studentId, mark)}
          style={isOneLine && styles.fill}
        />
      ) : (
        <Badge {...MARK_LOOKS[status]} label={wordFor(status)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: 6, marginBottom: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});

export default memo(MarkRow);
