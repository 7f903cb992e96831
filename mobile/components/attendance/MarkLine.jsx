import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKS } from '../../../common/rules/attendance.js';
import { distinctName } from '../../../common/rules/namesakes.js';
import { colors, sizes, space } from '../../config/theme';
import UnsentBadge from '../sync/UnsentBadge';
import { Text, useLanguage } from '../ui';
import MarkBox from './MarkBox';
import { markWord } from './markLooks';
import { Identity } from './MarkRow';

// The words above the columns of icons.
export const MarkHeadings = () => {
  const { t } = useLanguage();
  return (
    <View aria-hidden style={styles.headings}>
      {MARKS.map((mark) => (
        <Text key={mark} variant="caption" tone="quiet" center maxFontSizeMultiplier={1} style={styles.heading}>
          {t(`mark.${mark}`)}
        </Text>
      ))}
    </View>
  );
};

// A MarkRow on one line of a phone, with an icon for each mark.
const MarkLine = ({ student, status, marked, theirs, isUnsent, onMark }) => {
  const { t, format } = useLanguage();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="strong">{student.fullName}</Text>
        {student.namesake && <Identity student={student} />}
        {!status && (
          <Text variant="caption" tone="quiet">
            {t('attendance.notRecorded')}
          </Text>
        )}
        {theirs && (
          <Text role="alert" variant="note" tone="danger">
            {t('courses.form.savedElsewhere', { value: markWord(t, student, theirs) })}
          </Text>
        )}
      </View>
      {isUnsent && <UnsentBadge iconOnly />}
      <View role="radiogroup" aria-label={distinctName(student, format)} style={styles.marks}>
        {MARKS.map((mark) => (
          <MarkBox
            key={mark}
            role="radio"
            aria-label={markWord(t, student, mark)}
            aria-checked={mark === status}
            status={mark}
            isOn={mark === status}
            marked={marked}
            onPress={() => onMark(student.studentId, mark)}
          />
        ))}
      </View>
    </View>
  );
};

const edgeToEdge = { flexDirection: 'row', marginHorizontal: -space.lg, paddingStart: space.lg, paddingEnd: space.md };

const styles = StyleSheet.create({
  line: {
    ...edgeToEdge,
    alignItems: 'center',
    gap: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  marks: { flexDirection: 'row' },
  headings: { ...edgeToEdge, justifyContent: 'flex-end' },
  heading: { minWidth: sizes.touch },
});

export default memo(MarkLine);
