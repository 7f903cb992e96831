import { StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '../../../config/theme';
import Icon from '../text/Icon';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

const MARKS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

// One choice with its radio button, or with `multiple` its tick box.
const OptionRow = ({ label, note, checked, multiple, style, ...props }) => {
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable role={role} aria-checked={Boolean(checked)} style={[styles.row, style]} {...props}>
      <Icon name={MARKS[role][checked ? 1 : 0]} size={24} tone={checked ? 'primary' : 'quiet'} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {Boolean(note) && (
          <Text variant="note" tone="quiet">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});

export default OptionRow;
