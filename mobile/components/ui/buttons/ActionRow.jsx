import { StyleSheet, View } from 'react-native';
import { space, textScale } from '../../../config/theme';
import Icon from '../text/Icon';
import Spinner from '../feedback/Spinner';
import Text from '../text/Text';
import Touchable from './Touchable';

const ICON_SIZE = 22;
// Whatever would leave the title less room than a long word takes goes under it.
const WORD_WIDTH = 96 * textScale;

// A line in a Rows card. `end` is part of the line; `controls` sit beside it and take their own presses.
const ActionRow = ({
  icon,
  start,
  title,
  note,
  end,
  arrow = 'chevron-forward',
  controls,
  danger,
  loading,
  disabled,
  onPress,
  ...props
}) => {
  const pressing = onPress && { disabled, 'aria-busy': loading, onPress: () => !loading && onPress() };
  const words = (
    <View style={end ? styles.wordsBesideEnd : styles.words}>
      <Text tone={danger ? 'danger' : 'text'}>{title}</Text>
      {Boolean(note) && (
        <Text variant="note" tone="quiet">
          {note}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.line}>
      <Touchable {...pressing} {...props} style={styles.body}>
        {icon && <Icon name={icon} size={ICON_SIZE} tone={danger ? 'danger' : 'primary'} />}
        {start}
        {end ? (
          <View style={styles.middle}>
            {words}
            {end}
          </View>
        ) : (
          words
        )}
        {loading ? <Spinner aria-hidden /> : onPress && !controls && <Icon name={arrow} size={18} />}
      </Touchable>
      {Boolean(controls) && <View style={styles.controls}>{controls}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: WORD_WIDTH + ICON_SIZE + space.md + 2 * space.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flex: 1 },
  wordsBesideEnd: { flexGrow: 1, flexShrink: 1, flexBasis: WORD_WIDTH },
  controls: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
});

export default ActionRow;
