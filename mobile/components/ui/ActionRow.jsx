import { StyleSheet, View } from 'react-native';
import { space, textScale } from '../../config/theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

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
  const Frame = onPress ? Touchable : View;
  const pressing = onPress && { disabled, 'aria-busy': loading, onPress: () => !loading && onPress() };
  return (
    <View style={styles.line}>
      <Frame {...pressing} {...props} style={styles.body}>
        {icon && <Icon name={icon} size={22} tone={danger ? 'danger' : 'primary'} />}
        {start}
        <View style={styles.middle}>
          <View style={styles.words}>
            <Text tone={danger ? 'danger' : 'text'}>{title}</Text>
            {Boolean(note) && (
              <Text variant="note" tone="quiet">
                {note}
              </Text>
            )}
          </View>
          {end}
        </View>
        {loading ? <Spinner aria-hidden /> : onPress && !controls && <Icon name={arrow} size={18} />}
      </Frame>
      {controls && <View style={[styles.line, styles.controls]}>{controls}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 * textScale },
  controls: { paddingEnd: space.xs },
});

export default ActionRow;
