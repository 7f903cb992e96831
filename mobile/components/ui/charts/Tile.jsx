import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import Icon from '../text/Icon';
import { memoBesides } from '../memoBesides';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// One headline figure. Its label has the whole width, so that tiles look alike however long their words are.
const Tile = ({ icon, figure, label, note, onPress }) => {
  const isWide = useIsWide();
  return (
    <Touchable onPress={onPress} style={[styles.tile, isWide && styles.wideTile]}>
      <View style={styles.top}>
        {icon && (
          <View style={styles.plate}>
            <Icon name={icon} tone="info" />
          </View>
        )}
        <Text variant={isWide ? 'display' : 'title'}>{figure}</Text>
      </View>
      <Text variant="note" tone="quiet">
        {label}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, padding: space.md },
  wideTile: { padding: space.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginBottom: space.xs },
  plate: { padding: 6, borderRadius: 10, backgroundColor: colors.infoTint },
});

export default memoBesides('onPress', Tile);
