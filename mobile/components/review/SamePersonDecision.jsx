import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { decide } from '../../stores/reviewStore';
import StudentPeek from '../duplicates/StudentPeek';
import { useAction, useLanguage } from '../ui';
import Decisions from './Decisions';

// For a registration refused for its national ID. The user sees who has that ID before saying that they are one person.
const SamePersonDecision = ({ reviewCase }) => {
  const { t } = useLanguage();
  const { fullName, nationalId } = reviewCase.values;
  const { data } = useRead('/likely-matches', { fullName, nationalId });
  const holder = data?.items.find((student) => student.nationalId === nationalId);
  const [isComparing, setComparing] = useState(false);
  const [join] = useAction((student) => decide('sameRecord', reviewCase, student));

  return (
    <>
      <Decisions
        reviewCase={reviewCase}
        names={reviewCase.decisions.filter((name) => name !== 'sameRecord' || holder)}
        acts={{ sameRecord: () => setComparing(true) }}
      />
      {isComparing && holder && (
        <StudentPeek
          id={holder.id}
          action={{ label: t('duplicates.pickThis'), onPress: join }}
          onClose={() => setComparing(false)}
        />
      )}
    </>
  );
};

export default SamePersonDecision;
