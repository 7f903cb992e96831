import { StyleSheet, View } from 'react-native';
import { cardSurface, sizes, space } from '../../../config/theme';
import Avatar from '../text/Avatar';
import Icon from '../text/Icon';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// One record of a RecordList on a phone.
const RecordCard = ({ record, card, onOpen }) => {
  const { title, note, avatar, end, body } = card(record);

  return (
    <Touchable onPress={onOpen && (() => onOpen(record))} style={styles.card}>
      {Boolean(avatar) && <Avatar name={avatar} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(note) && (
          <Text variant="note" tone="quiet">
            {note}
          </Text>
        )}
        {body}
      </View>
      {end ? <View style={styles.end}>{end}</View> : onOpen && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  words: { flex: 1 },
  end: { maxWidth: '40%', alignItems: 'flex-end', gap: space.xs },
});

export default RecordCard;
