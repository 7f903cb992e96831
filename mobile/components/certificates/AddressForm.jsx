import { settingsSchema } from '../../../common/rules/settings.js';
import EditorForm from '../forms/EditorForm';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { saveSettings } from '../settings/saveSettings';
import { Button, Notice, useLanguage } from '../ui';
import IssuerFields from './IssuerFields';

const schema = settingsSchema
  .pick(['organisationName', 'signatoryName', 'signatoryTitle'])
  .shape({ publicUrl: settingsSchema.fields.publicUrl.required() });

// Asks an administrator for the public address before the first print, and for who signs while they are at it.
const AddressForm = ({ settings }) => {
  const { t } = useLanguage();
  const editor = useEditor({ draft: 'settings:address', record: settings, schema });
  const [submit, isSaving] = useSave(editor, saveSettings);
  return (
    <EditorForm editor={editor} onSubmit={submit}>
      <Notice
        icon="qr-code-outline"
        title={t('certificates.beforeFirstPrint')}
        message={t('certificates.addressWhy')}
      />
      <IssuerFields control={editor.form.control} />
      <Button label={t('actions.continue')} loading={isSaving} onPress={submit} />
    </EditorForm>
  );
};

export default AddressForm;
