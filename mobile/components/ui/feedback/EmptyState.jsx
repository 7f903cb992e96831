import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import Text from '../text/Text';

// What a list or page shows when it has nothing, with the next step.
const EmptyState = ({ icon = 'file-tray-outline', title, message, action }) => (
  <View style={styles.empty}>
    <Icon name={icon} size={64} tone="pale" />
    <Text variant="heading" center>
      {title}
    </Text>
    {Boolean(message) && (
      <Text tone="quiet" center>
        {message}
      </Text>
    )}
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 48,
  },
  action: { marginTop: space.md },
});

export default EmptyState;
