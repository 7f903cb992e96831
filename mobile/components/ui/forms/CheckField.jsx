import Field from './Field';
import OptionRow from '../pickers/OptionRow';

// A yes or no.
const CheckField = ({ ref, label, hint, error, value, onChange, disabled, style }) => (
  <Field error={error} style={style}>
    <OptionRow
      multiple
      ref={ref}
      label={label}
      note={hint}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    />
  </Field>
);

export default CheckField;
