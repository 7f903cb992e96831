import { StyleSheet, View } from 'react-native';
import { cardSurface, space } from '../../../config/theme';
import Button from '../buttons/Button';
import Text from '../text/Text';

// A raised panel. `flush` lets rows run to its edges.
const Card = ({ title, action, flush, style, children }) => (
  <View style={[styles.card, flush ? styles.flush : styles.padded, style]}>
    {Boolean(title || action) && (
      <View style={[styles.header, flush && styles.flushHeader]}>
        {Boolean(title) && (
          <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
            {title}
          </Text>
        )}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: cardSurface,
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  flushHeader: { padding: space.lg, paddingBottom: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -space.md, marginEnd: -space.md },
});

export default Card;
