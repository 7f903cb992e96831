import { StyleSheet, View } from 'react-native';
import { sizes, space, tones } from '../../../config/theme';
import Field from './Field';
import Icon from '../text/Icon';
import { inputStyles } from './inputStyles';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// One of a few `{ value, label }`, all in view. An option's `tone` and `icon` show when it is chosen.
// `across` says how many share its line, if not all.
const ChoiceField = ({
  ref,
  label,
  'aria-label': spokenLabel = label,
  optional,
  error,
  hint,
  value,
  options,
  onChange,
  disabled,
  style,
}) => (
  <Field label={label} optional={optional} error={error} hint={hint} style={style}>
    <View role="radiogroup" aria-label={spokenLabel} style={styles.choices}>
      {options.map(({ tone = 'info', icon = 'checkmark', across = options.length, ...option }, index) => {
        const isChosen = option.value === value;
        const { color, tint } = tones[tone];
        return (
          <Touchable
            key={String(option.value)}
            ref={index === 0 ? ref : undefined}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              inputStyles.box,
              styles.choice,
              { minWidth: `${100 / across - 3}%` },
              error && inputStyles.invalid,
              isChosen && { borderColor: color, backgroundColor: tint },
            ]}
          >
            {isChosen && icon && <Icon name={icon} size={16} color={color} />}
            <Text variant={isChosen ? 'label' : 'note'} center style={[styles.label, isChosen && { color }]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    padding: 6,
  },
  label: { flexShrink: 1 },
});

export default ChoiceField;
