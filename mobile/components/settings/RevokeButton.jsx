import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { send } from '../../stores/register';
import { confirm, IconButton, notify, useAction, useLanguage } from '../ui';

// Signs a lost device out, after naming it.
const RevokeButton = ({ device, name }) => {
  const { t, format } = useLanguage();
  const whose = format.parts(device.userName, name);
  const [revoke, isRevoking] = useAction(async () => {
    const question = { title: t('devices.revokeTitle'), message: `${whose}\n\n${t('devices.revokeMessage')}` };
    if (!(await confirm({ ...question, confirmLabel: t('devices.revoke'), danger: true }))) return;
    await send('delete', `/devices/${device.id}`);
    notify.success(t('devices.revoked'));
  });

  if (device.current || device.revokedAt) return null;
  return (
    <IconButton
      icon="log-out-outline"
      tone="danger"
      label={format.parts(t('devices.revoke'), whose)}
      loading={isRevoking}
      onPress={revoke}
      style={styles.button}
    />
  );
};

// Keeps a row as high as one with no button.
const styles = StyleSheet.create({ button: { marginVertical: -space.md } });

export default RevokeButton;
