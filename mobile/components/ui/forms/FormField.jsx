import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { describeError } from '../../../stores/languageStore';
import { useReveal } from '../layout/ScrollArea';
import TextField from './TextField';

// A rule's message is a code. A list's errors come one per item.
const codeOf = (error) => (Array.isArray(error) ? error.find(Boolean) : error).message;

// Ties any input of the kit to react-hook-form.
const FormField = ({ control, name, as: Input = TextField, onChange, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const reveal = useReveal();
  const whole = useRef(null);
  const input = useRef(null);

  // The form focuses its first error. The focus alone would leave the message, or a phone's picker, out of sight.
  useImperativeHandle(field.ref, () => ({
    focus() {
      input.current?.focus?.();
      reveal(whole);
    },
  }));

  const change = (value) => {
    reveal(null);
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <View ref={whole} collapsable={false} style={styles.whole}>
      <Input
        ref={input}
        value={field.value}
        onChange={change}
        onBlur={field.onBlur}
        error={fieldState.error && describeError({ code: codeOf(fieldState.error) })}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({ whole: { gap: space.md } });

export default FormField;
