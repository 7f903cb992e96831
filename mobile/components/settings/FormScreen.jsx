import { router } from 'expo-router';
import EditorForm from '../forms/EditorForm';
import { useSave } from '../forms/useSave';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, Card, notify, Screen, useLanguage, useLeaveGuard } from '../ui';

// A `useEditor` in Settings, which returns to `back` once saved. `onSave` gives false when the user thought better of it.
// `below(close)` draws the actions that are not part of the form.
const FormScreen = ({ editor, onSave, savedMessage, back, otherButton, above, below, children, ...screen }) => {
  const { t } = useLanguage();
  const leave = useLeaveGuard(editor.isDirty);
  const close = () => leave(() => router.dismissTo(back));
  const [submit, isSaving] = useSave(editor, async (edit) => {
    if ((await onSave(edit)) === false) return;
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
      <NeedsConnection />
      {above}
      <Card>
        <EditorForm editor={editor} onSubmit={submit}>
          {children}
        </EditorForm>
      </Card>
      {below?.(close)}
    </Screen>
  );
};

export default FormScreen;
