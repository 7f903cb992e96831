import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useReference } from '../../hooks/useReference';
import { saveAll } from '../../stores/register';
import { IconButton, useLanguage } from '../ui';

const asDeletion = (seen) => ['deleteHandover', { id: seen.id, updatedAt: seen.updatedAt, seen }];

// Deletes handovers of one item on one day, after asking.
const DeleteHandovers = ({ handovers, as: Control = IconButton, onDone, ...look }) => {
  const { t, format } = useLanguage();
  const name = format.parts(useReference().nameOf(handovers[0].itemId), format.date(handovers[0].handedOn));
  const [remove, loading] = useConfirmedAction({
    question: {
      title: t('kits.deleteQuestion'),
      message: format.parts(name, t('followUps.people', { count: handovers.length })),
      confirmLabel: t('actions.delete'),
      danger: true,
    },
    act: () => saveAll(handovers.map(asDeletion)).then(onDone),
    done: t('sync.kind.deleteHandover'),
  });
  const label = t('reference.deleteNamed', { name });
  return <Control icon="trash-outline" label={label} loading={loading} onPress={remove} {...look} />;
};

export default DeleteHandovers;
