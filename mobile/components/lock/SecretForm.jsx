import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { PIN_LENGTH } from '../../../common/rules/accounts.js';
import { showFaults, useSubmit } from '../../hooks/useSubmit';
import { Button, describeError, Form, FormField, Notice, useLanguage } from '../ui';

// Asks for a `password`, a `pin` or both, each given as its field's props. A refusal shows in place: the lock has no toasts.
const SecretForm = ({ schema, password, pin, submitsWholePin, label, onSubmit }) => {
  const { t } = useLanguage();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '', pin: '' },
    reValidateMode: 'onSubmit',
  });
  const { control, formState, setError, setValue } = form;
  const [submit, isBusy] = useSubmit(form, (values) =>
    onSubmit(values).catch(({ code, fieldCodes }) => {
      if (fieldCodes?.pin) setValue('pin', '');
      if (!showFaults(form, fieldCodes)) setError('root.refusal', { code });
    }),
  );
  const refusal = formState.errors.root?.refusal;

  return (
    <Form onSubmit={submit}>
      {refusal && <Notice tone="danger" message={describeError(refusal)} />}
      {password && (
        <FormField
          password
          control={control}
          name="password"
          label={t('field.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          {...password}
        />
      )}
      {pin && (
        <FormField
          password
          control={control}
          name="pin"
          keypad="numeric"
          maxLength={PIN_LENGTH}
          autoComplete="one-time-code"
          onChange={(typed) => submitsWholePin && typed.length === PIN_LENGTH && submit()}
          {...pin}
        />
      )}
      <Button label={label} loading={isBusy} onPress={submit} />
    </Form>
  );
};

export default SecretForm;
