import { settingsSchema } from '../../../common/rules/settings.js';
import { Button, Form, Sheet, Text, useLanguage } from '../ui';
import IssuerFields from './IssuerFields';
import { useSettingsForm } from './useSettingsForm';

const schema = settingsSchema.shape({ publicUrl: settingsSchema.fields.publicUrl.required() });

// Asks an administrator for the public address before the first print, and for who signs while they are at it.
const AddressSheet = ({ settings, onClose }) => {
  const { t } = useLanguage();
  const { form, submit, isSaving } = useSettingsForm(schema, settings);
  return (
    <Sheet
      title={t('certificates.beforeFirstPrint')}
      onClose={onClose}
      footer={<Button label={t('actions.continue')} loading={isSaving} onPress={submit} />}
    >
      <Text tone="quiet">{t('certificates.addressWhy')}</Text>
      <Form onSubmit={submit}>
        <IssuerFields control={form.control} />
      </Form>
    </Sheet>
  );
};

export default AddressSheet;
