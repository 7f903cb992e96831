import { useContext, useId, useState } from 'react';
import { useLanguage } from '../../../stores/languageStore';
import Field from './Field';
import { SubmitContext } from './Form';
import IconButton from '../buttons/IconButton';
import InputBox from './InputBox';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

// Typed text. `keypad` is an input mode: numeric, decimal, tel, email or url.
const TextField = ({ label, optional, error, hint, value, onChange, password, keypad, multiline, style, ...input }) => {
  const { t } = useLanguage();
  const submit = useContext(SubmitContext);
  const noteId = useId();
  const [isRevealed, setRevealed] = useState(false);

  return (
    <Field label={label} optional={optional} error={error} hint={hint} noteId={noteId} style={style}>
      <InputBox
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        inputMode={keypad}
        multiline={multiline}
        secureTextEntry={password && !isRevealed}
        end={
          password && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              size={20}
              tone="quiet"
              label={t(isRevealed ? 'shell.conceal' : 'shell.reveal')}
              onPress={() => setRevealed(!isRevealed)}
            />
          )
        }
        {...(submit && !multiline && { onSubmitEditing: submit, blurOnSubmit: false })}
        {...((password || keypad) && VERBATIM)}
        {...input}
      />
    </Field>
  );
};

export default TextField;
