import { organisationSchema } from '../../../common/rules/accounts.js';
import { useEditor } from '../forms/useEditor';
import FormScreen from './FormScreen';
import OrganisationFields from './OrganisationFields';
import { saveSettings } from './saveSettings';

// The organisation's name and time zone.
const OrganisationForm = ({ saved, ...screen }) => {
  const editor = useEditor({ draft: 'settings:organisation', record: saved, schema: organisationSchema });

  return (
    <FormScreen editor={editor} onSave={saveSettings} {...screen}>
      <OrganisationFields control={editor.form.control} />
    </FormScreen>
  );
};

export default OrganisationForm;
