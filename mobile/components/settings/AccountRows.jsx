import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useSession } from '../../stores/sessionStore';
import { ActionRow, Avatar, Badge, Row, Rows, Text, useLanguage } from '../ui';

// Who is signed in, their password and their PIN.
const AccountRows = () => {
  const { t } = useLanguage();
  const { user } = useSession();
  return (
    <Rows>
      <View style={styles.person}>
        <Avatar name={user.name} size={56} />
        <View style={styles.words}>
          <Text variant="heading">{user.name}</Text>
          <Row>
            <Text variant="note" tone="quiet" style={styles.email}>
              {user.email}
            </Text>
            <Badge tone="info" label={t(`role.${user.role}`)} />
          </Row>
        </View>
      </View>
      <ActionRow icon="key-outline" title={t('password.change')} onPress={() => router.push('/settings/password')} />
      <ActionRow
        icon="lock-closed-outline"
        title={t('lock.settings.title')}
        onPress={() => router.push('/settings/lock')}
      />
    </Rows>
  );
};

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1 },
  email: { maxWidth: '100%' },
});

export default AccountRows;
