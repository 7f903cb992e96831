import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, space, textScale } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import Icon from '../text/Icon';
import { memoBesides } from '../memoBesides';
import Text from '../text/Text';
import { wordWidth } from '../text/wordWidth';
import Touchable from '../buttons/Touchable';

// One headline figure.
const Tile = ({ icon, figure, label, note, onPress }) => {
  const isWide = useIsWide();
  return (
    <Touchable onPress={onPress} style={[styles.tile, isWide && styles.wideTile]}>
      {icon && (
        <View style={styles.plate}>
          <Icon name={icon} tone="info" />
        </View>
      )}
      <View style={[styles.words, { flexBasis: Math.max(84 * textScale, wordWidth(label, 'note')) }]}>
        <Text variant={isWide ? 'display' : 'title'}>{figure}</Text>
        <Text variant="note" tone="quiet">
          {label}
        </Text>
      </View>
      {Boolean(note) && (
        <Text variant="caption" tone="quiet" style={styles.note}>
          {note}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    columnGap: space.sm,
    rowGap: space.xs,
    padding: space.md,
  },
  wideTile: { columnGap: space.lg, padding: space.lg },
  plate: { marginTop: 6, padding: 7, borderRadius: 10, backgroundColor: colors.infoTint },
  words: { flexGrow: 1, flexShrink: 1 },
  note: { width: '100%' },
});

export default memoBesides('onPress', Tile);
