import { useController } from 'react-hook-form';
import { describeError } from '../../../stores/languageStore';
import TextField from './TextField';

// A rule's message is a code. A list's errors come one per item.
const codeOf = (error) => (Array.isArray(error) ? error.find(Boolean) : error).message;

// Ties any input of the kit to react-hook-form.
const FormField = ({ control, name, as: Input = TextField, onChange, ...props }) => {
  const { field, fieldState } = useController({ control, name });

  const change = (value) => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChange={change}
      onBlur={field.onBlur}
      error={fieldState.error && describeError({ code: codeOf(fieldState.error) })}
      {...props}
    />
  );
};

export default FormField;
