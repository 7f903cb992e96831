import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { send } from '../../stores/register';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { IconButton, useLanguage } from '../ui';

// Signs a lost device out, after naming it.
const RevokeButton = ({ device, name }) => {
  const { t, format } = useLanguage();
  const whose = format.parts(device.userName, name);
  const [revoke, isRevoking] = useConfirmedAction({
    question: {
      title: t('devices.revokeTitle'),
      message: `${whose}\n\n${t('devices.revokeMessage')}`,
      confirmLabel: t('devices.revoke'),
      danger: true,
    },
    act: () => send('delete', `/devices/${device.id}`),
    done: t('devices.revoked'),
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
