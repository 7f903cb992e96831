import { memo } from 'react';
import { distinctName, namesakeNote } from '../../../common/rules/namesakes.js';
import UnsentBadge from '../sync/UnsentBadge';
import { ActionRow, Text, useLanguage } from '../ui';
import RemoveButton from './RemoveButton';

// One student on a course's roll, with their attendance rate in it.
const EnrollmentRow = ({ enrollment, village, isUnsent, mayChange, onOpen }) => {
  const { t, format } = useLanguage();
  const { studentId, fullName, gender, attendanceRate } = enrollment;
  const name = distinctName(enrollment, format);
  const count = enrollment.presentCount + enrollment.absentCount + enrollment.excusedCount;
  const consequences = [
    count > 0 && t('courses.unenroll.marks', { count }),
    (enrollment.scoreBefore ?? enrollment.scoreAfter) != null && t('courses.unenroll.scores'),
    t(`courses.unenroll.stays.${gender}`),
  ];

  return (
    <ActionRow
      title={fullName}
      note={format.parts(village, namesakeNote(enrollment, format))}
      onPress={() => onOpen({ id: studentId })}
      end={
        (isUnsent || attendanceRate !== null) && (
          <>
            {isUnsent && <UnsentBadge iconOnly />}
            {attendanceRate !== null && <Text variant="label">{format.percent(attendanceRate)}</Text>}
          </>
        )
      }
      controls={
        mayChange && (
          <RemoveButton
            icon="person-remove-outline"
            label={t('courses.unenroll.named', { name })}
            question={{
              title: t('courses.unenroll.title', { name }),
              message: consequences.filter(Boolean).join(' '),
              confirmLabel: t('courses.unenroll.action'),
            }}
            deletion={['unenrollStudent', { seen: enrollment }]}
            done={t('courses.unenroll.done')}
          />
        )
      }
    />
  );
};

export default memo(EnrollmentRow);
