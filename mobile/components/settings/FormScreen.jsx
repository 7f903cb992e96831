import { router } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { useSubmit } from '../../hooks/useSubmit';
import { Button, Card, Form, notify, Screen, useLanguage, useLeaveGuard } from '../ui';

// A form in Settings, which returns to `back` once saved. `onSave` gives false when the user thought better of it.
// `below(close)` draws the actions that are not part of the form.
const FormScreen = ({ form, onSave, savedMessage, back, otherButton, above, below, children, ...screen }) => {
  const { t } = useLanguage();
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const close = () => leave(() => router.dismissTo(back));
  const [submit, isSaving] = useSubmit(form, async (values) => {
    if ((await onSave(values)) === false) return;
    notify.success(savedMessage ?? t('shell.saved'));
    close();
  });
  const footer = (
    <>
      {otherButton}
      <Button label={t('actions.save')} loading={isSaving} onPress={submit} />
    </>
  );

  return (
    <Screen back={back} width="form" footer={footer} {...screen}>
      {above}
      <Card>
        <Form onSubmit={submit}>{children}</Form>
      </Card>
      {below?.(close)}
    </Screen>
  );
};

export default FormScreen;
