import { localName, referenceSchemas } from '../../../common/rules/reference.js';
import { send } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { pick } from '../forms/inputs';
import { useSave } from '../forms/useSave';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, FormField, notify, useLanguage } from '../ui';
import OtherNames from './OtherNames';
import { useItemEditor } from './useItemEditor';

// Adds or renames an item of a reference list. `item` has an id when it exists; `parentField` is a FormField's props.
const ItemSheet = ({ table, item, title, parentField, onClose }) => {
  const { t, language } = useLanguage();
  const editor = useItemEditor({ table, item, schema: referenceSchemas[table] });
  const { control } = editor.form;

  const rename = (edit) => editor.update(edit).then(onClose);

  const add = async ({ values, hasNext, startNext }, addsAnother) => {
    const goesOn = addsAnother || hasNext;
    if (goesOn) startNext({ ...item, ...(parentField && pick(values, [parentField.name])) });
    await send('post', `/${table}`, values);
    if (goesOn) notify.success(t('reference.added', { name: localName(values, language) }));
    else onClose();
  };

  const [submit, isSaving] = useSave(editor, item.id ? rename : add);

  return (
    <EditorSheet
      editor={editor}
      title={title}
      isSaving={isSaving}
      otherButton={
        !item.id && <Button variant="outline" label={t('reference.saveAndAdd')} onPress={() => submit(true)} />
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <NeedsConnection />
      <FormField control={control} name={editor.names.main} label={t('field.name')} autoFocus />
      {parentField && <FormField control={control} {...parentField} />}
      <OtherNames editor={editor} />
    </EditorSheet>
  );
};

export default ItemSheet;
