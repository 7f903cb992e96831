import { settingsSchema } from '../../../common/rules/settings.js';
import RequirePermission from '../../components/accounts/RequirePermission';
import { useEditor } from '../../components/forms/useEditor';
import FormScreen from '../../components/settings/FormScreen';
import { saveSettings } from '../../components/settings/saveSettings';
import SettingsEditor from '../../components/settings/SettingsEditor';
import { CheckField, FormField, useLanguage } from '../../components/ui';

const schema = settingsSchema.pick(['followUpEnabled', 'followUpDays']);
const toInputs = ({ followUpEnabled, followUpDays }) => ({ followUpEnabled, followUpDays: String(followUpDays) });

const FollowUpForm = ({ saved, ...screen }) => {
  const { t } = useLanguage();
  const editor = useEditor({ draft: 'settings:followUp', record: saved, schema, toInputs });
  const { control } = editor.form;

  return (
    <FormScreen editor={editor} onSave={saveSettings} {...screen}>
      <FormField
        control={control}
        as={CheckField}
        name="followUpEnabled"
        label={t('field.followUpEnabled')}
        hint={t('followUps.switchHint')}
      />
      <FormField control={control} name="followUpDays" label={t('field.followUpDays')} keypad="numeric" />
    </FormScreen>
  );
};

// Settings › Follow-up visits.
const FollowUpSettings = () => {
  const { t } = useLanguage();
  return (
    <RequirePermission permission="administer">
      <SettingsEditor as={FollowUpForm} route="/settings" title={t('followUps.title')} back="/settings" />
    </RequirePermission>
  );
};

export default FollowUpSettings;
