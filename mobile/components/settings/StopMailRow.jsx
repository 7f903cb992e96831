import { send } from '../../stores/register';
import { ActionRow, confirm, Rows, useAction, useLanguage } from '../ui';

// Removes the mail settings.
const StopMailRow = ({ onStopped }) => {
  const { t } = useLanguage();
  const [stop, isStopping] = useAction(async () => {
    const question = { title: t('mailSettings.turnOffTitle'), message: t('mailSettings.turnOffMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('actions.remove'), danger: true }))) return;
    await send('delete', '/settings/email');
    onStopped();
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
