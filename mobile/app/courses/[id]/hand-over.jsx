import HandOverForm from '../../../components/kits/HandOverForm';
import { useKitQueries } from '../../../components/kits/useKitQueries';
import { ScreenGate, useLanguage } from '../../../components/ui';
import { useCan } from '../../../hooks/useCan';

// Hands an item to a course's students. The course may be archived, since a handover is the student's record.
const HandOverScreen = () => {
  const { t } = useLanguage();
  const { id, queries } = useKitQueries();
  const frame = { title: t('kits.handOver'), back: `/courses/${id}/kits`, width: 'form' };
  return (
    <ScreenGate key={id} staysOpen frame={frame} queries={queries} refusal={!useCan('edit') && 'forbidden'}>
      {(data) => <HandOverForm frame={frame} {...data} />}
    </ScreenGate>
  );
};

export default HandOverScreen;
