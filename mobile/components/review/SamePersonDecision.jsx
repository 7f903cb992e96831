import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { send } from '../../stores/register';
import { decide } from '../../stores/reviewStore';
import StudentPeek from '../duplicates/StudentPeek';
import { confirm, useAction, useLanguage } from '../ui';
import Decisions from './Decisions';

// For a registration refused for its national ID. The user sees who has that ID before saying that they are one person.
const SamePersonDecision = ({ reviewCase }) => {
  const { t, format } = useLanguage();
  const { fullName, nationalId } = reviewCase.values;
  const { data } = useRead('/likely-matches', { fullName, nationalId });
  const holder = data?.items.find((student) => student.nationalId === nationalId);
  const [isComparing, setComparing] = useState(false);
  const [join] = useAction((student) => decide('sameRecord', reviewCase, student));
  const mayLookUp = useWorkplaces().length > 0 && Boolean(data);
  const { pathNames } = useReference();

  const lookUpHolder = async () => {
    const [student] = (await send('post', '/students/lookup', { nationalId })).items;
    if (!student) return decide('sendAgain', reviewCase);
    const places = pathNames(student.villageId);
    const isSame = await confirm({
      title: t('access.holder.title'),
      message: t('access.holder.message', {
        name: student.fullName,
        place: format.parts(places.at(-1), places[0]),
      }),
      confirmLabel: t('review.sameRecord'),
    });
    if (isSame) await decide('sameAsUnseen', reviewCase, student);
  };
  const waysToJoin = holder ? ['sameRecord'] : mayLookUp ? ['lookUpHolder'] : [];

  return (
    <>
      <Decisions
        reviewCase={reviewCase}
        names={reviewCase.decisions.flatMap((name) => (name === 'sameRecord' ? waysToJoin : name))}
        acts={{ sameRecord: () => setComparing(true), lookUpHolder }}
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
