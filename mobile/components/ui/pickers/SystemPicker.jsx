import { Picker } from '@react-native-picker/picker';

const keyOf = (choice) => String(choice?.value ?? '');

// The platform's picker. It answers by position, since a browser turns every value into text.
const SystemPicker = ({ label, choices, chosen, onChange, disabled, ...props }) => (
  <Picker
    accessibilityLabel={label}
    prompt={label}
    enabled={!disabled}
    selectedValue={keyOf(chosen)}
    onValueChange={(_, index) => onChange(choices[index].value)}
    {...props}
  >
    {choices.map((choice) => (
      <Picker.Item key={keyOf(choice)} value={keyOf(choice)} label={choice.label} />
    ))}
  </Picker>
);

export default SystemPicker;
