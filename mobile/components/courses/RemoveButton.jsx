import { save } from '../../stores/register';
import { IconButton, useLanguage } from '../ui';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

// Saves a `deletion`, which is a write's kind and input, once the user has agreed to a `question` that names what goes with it.
const RemoveButton = ({ label, icon = 'trash-outline', question, warn, deletion, done }) => {
  const { t } = useLanguage();
  const [remove, isRemoving] = useConfirmedAction({
    question: { confirmLabel: t('actions.delete'), danger: true, ...question },
    warn,
    act: () => save(...deletion),
    done,
  });
  return <IconButton icon={icon} size={20} tone="quiet" label={label} loading={isRemoving} onPress={remove} />;
};

export default RemoveButton;
