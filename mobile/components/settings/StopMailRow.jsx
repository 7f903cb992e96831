import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { send } from '../../stores/register';
import { ActionRow, Rows, useLanguage } from '../ui';

// Removes the mail settings.
const StopMailRow = ({ onStopped }) => {
  const { t } = useLanguage();
  const [stop, isStopping] = useConfirmedAction({
    question: {
      title: t('mailSettings.turnOffTitle'),
      message: t('mailSettings.turnOffMessage'),
      confirmLabel: t('actions.remove'),
      danger: true,
    },
    act: () => send('delete', '/settings/email').then(onStopped),
  });

  return (
    <Rows>
      <ActionRow
        danger
        icon="close-circle-outline"
        title={t('mailSettings.turnOff')}
        loading={isStopping}
        onPress={stop}
      />
    </Rows>
  );
};

export default StopMailRow;
