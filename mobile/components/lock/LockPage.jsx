import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import EntryPage from '../accounts/EntryPage';
import { Avatar, Text } from '../ui';

const Frame = ({ style, children }) => <View style={style}>{children}</View>;

// The sign-in screens' frame, with whose session this is.
const LockPage = ({ user, children, ...page }) => (
  <EntryPage as={Frame} {...page}>
    {user && (
      <View style={styles.person}>
        <Avatar name={user.name} />
        <View style={styles.words}>
          <Text variant="strong">{user.name}</Text>
          <Text variant="note" tone="quiet">
            {user.email}
          </Text>
        </View>
      </View>
    )}
    {children}
  </EntryPage>
);

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

export default LockPage;
