import { mixed } from 'yup';
import { dataKeySchema } from '../../../common/rules/dataOut.js';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { referenceOptions } from '../places/referenceOptions';
import NeedsConnection from '../sync/NeedsConnection';
import { CheckField, FormField, SelectField, useLanguage } from '../ui';
import WorkplacesField from '../users/WorkplacesField';

// Taking away the last place must not open the whole register.
const schema = dataKeySchema.shape({ regionIds: mixed().required() });
const blank = () => dataKeySchema.getDefault();

// Makes a data key. `onMade` gets it with its secret.
const NewDataKeySheet = ({ onMade, onClose }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const editor = useEditor({ draft: 'dataKey:new', table: 'dataKeys', schema, toInputs: blank });
  const { control } = editor.form;
  const [submit, isSaving] = useSave(editor, async ({ values }) => {
    const made = await send('post', '/data-keys', values);
    onClose();
    onMade(made);
  });

  return (
    <EditorSheet editor={editor} title={t('dataKeys.add')} isSaving={isSaving} onSubmit={submit} onClose={onClose}>
      <NeedsConnection />
      <FormField autoFocus control={control} name="name" label={t('field.name')} hint={t('dataKeys.nameHint')} />
      {reference.projects.length > 0 && (
        <FormField
          as={SelectField}
          control={control}
          name="projectId"
          label={t('field.project')}
          placeholder={t('dataKeys.allProjects')}
          options={referenceOptions(reference, reference.projects)}
        />
      )}
      <FormField
        as={WorkplacesField}
        control={control}
        name="regionIds"
        label={t('dataKeys.places')}
        hint={t('dataKeys.placesHint')}
      />
      <FormField
        as={CheckField}
        control={control}
        name="withNames"
        label={t('history.field.withNames')}
        hint={t('dataKeys.namesHint')}
      />
    </EditorSheet>
  );
};

export default NewDataKeySheet;
