import { settingsSchema } from '../../../common/rules/settings.js';
import { Button, Form, Notice, useLanguage } from '../ui';
import IssuerFields from './IssuerFields';
import { useSettingsForm } from './useSettingsForm';

const schema = settingsSchema.shape({ publicUrl: settingsSchema.fields.publicUrl.required() });

// Asks an administrator for the public address before the first print, and for who signs while they are at it.
const AddressForm = ({ settings }) => {
  const { t } = useLanguage();
  const { form, submit, isSaving } = useSettingsForm(schema, settings);
  return (
    <Form onSubmit={submit}>
      <Notice
        icon="qr-code-outline"
        title={t('certificates.beforeFirstPrint')}
        message={t('certificates.addressWhy')}
      />
      <IssuerFields control={form.control} />
      <Button label={t('actions.continue')} loading={isSaving} onPress={submit} />
    </Form>
  );
};

export default AddressForm;
