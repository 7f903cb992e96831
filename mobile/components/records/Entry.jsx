import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Icon, Text, Touchable } from '../ui';

// Something in a person's record: a title, one `figure`, a dated note, and the details as children.
const Entry = ({ icon, title, figure, note, onPress, children }) => {
  const Whole = onPress ? Touchable : View;
  return (
    <Whole {...(onPress && { onPress })} style={styles.entry}>
      {icon && <Icon name={icon} size={22} tone="primary" />}
      <View style={styles.body}>
        <View style={styles.head}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {figure}
          {onPress && <Icon name="chevron-forward" size={18} />}
        </View>
        <Text variant="note" tone="quiet">
          {note}
        </Text>
        {children}
      </View>
    </Whole>
  );
};

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  body: { flex: 1, gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});

export default Entry;
