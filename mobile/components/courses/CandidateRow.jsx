import { memo } from 'react';
import { useReference } from '../../hooks/useReference';
import { OptionRow, useLanguage } from '../ui';
import { identityOf } from '../students/identityOf';

// A student who could be enrolled, or already is.
const CandidateRow = ({ student, isEnrolled, isTicked, onToggle }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  return (
    <OptionRow
      multiple
      label={student.fullName}
      note={isEnrolled ? t(`courses.enroll.already.${student.gender}`) : identityOf(reference, format, student)}
      checked={isEnrolled || isTicked}
      disabled={isEnrolled}
      onPress={() => onToggle(student)}
    />
  );
};

export default memo(CandidateRow);
