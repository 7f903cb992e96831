import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../config/theme';
import { Card, Icon, Text } from '../ui';

// The card that opens a step: an icon, what is happening, and what can be done about it.
const Stage = ({ icon, tone = 'info', title, message, children }) => (
  <Card style={styles.card}>
    <View style={[styles.plate, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={32} color={tones[tone].color} />
    </View>
    <View role="status" style={styles.words}>
      <Text role="heading" aria-level={2} variant="heading" center>
        {title}
      </Text>
      <Text tone="quiet" center>
        {message}
      </Text>
    </View>
    {children && <View style={[styles.words, styles.rest]}>{children}</View>}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  plate: { padding: space.lg, borderRadius: radius.sheet },
  words: { width: '100%', maxWidth: 440, gap: space.xs },
  rest: { alignItems: 'center', gap: space.md, marginTop: space.xs },
});

export default Stage;
