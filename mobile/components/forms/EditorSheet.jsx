import { confirmDiscard } from '../../stores/confirmDiscard';
import { Button, Sheet, useLanguage } from '../ui';
import EditorForm from './EditorForm';

// A `useEditor` in a sheet, which asks before it closes on unsaved changes.
const EditorSheet = ({ editor, isSaving, onSubmit, onClose, otherButton, children, ...sheet }) => {
  const { t } = useLanguage();
  const close = async () => {
    if (!editor.isDirty || (await confirmDiscard())) onClose();
  };
  const footer = (
    <>
      {otherButton}
      <Button label={t('actions.save')} loading={isSaving} onPress={onSubmit} />
    </>
  );

  return (
    <Sheet {...sheet} footer={footer} onClose={close}>
      <EditorForm editor={editor} onSubmit={onSubmit}>
        {children}
      </EditorForm>
    </Sheet>
  );
};

export default EditorSheet;
