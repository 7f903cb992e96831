import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { Avatar, Card, Row, Text } from '../ui';

// A person's name, with a line about them and any badge, above their facts.
const PersonCard = ({ name, note, badge, children }) => (
  <Card>
    <View style={styles.head}>
      <Avatar name={name} size={56} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" selectable>
          {name}
        </Text>
        <Row>
          <Text tone="quiet" style={styles.note}>
            {note}
          </Text>
          {badge}
        </Row>
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  words: { flex: 1 },
  note: { flexShrink: 1 },
});

export default PersonCard;
