import { useLanguage } from '../../../stores/languageStore';
import Field from './Field';
import SelectControl from '../pickers/SelectControl';

// One of a list of `{ value, label }`, through the platform's own picker. Nothing chosen is null.
const SelectField = ({ label, optional, error, hint, value, options, onChange, placeholder, style, ...control }) => {
  const { t } = useLanguage();
  const choices = [{ value: null, label: placeholder ?? t(optional ? 'shell.none' : 'shell.choose') }, ...options];

  return (
    <Field label={label} optional={optional} error={error} hint={hint} style={style}>
      <SelectControl
        label={label}
        invalid={Boolean(error)}
        choices={choices}
        chosen={options.find((option) => option.value === value)}
        onChange={onChange}
        {...control}
      />
    </Field>
  );
};

export default SelectField;
