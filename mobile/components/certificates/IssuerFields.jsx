import { useWatch } from 'react-hook-form';
import { FormField, Notice, useLanguage } from '../ui';

const PRIVATE_ADDRESS = /^https?:\/\/(localhost|127\.|10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/i;

// The public address, and who issues and signs the certificates.
const IssuerFields = ({ control }) => {
  const { t } = useLanguage();
  const address = useWatch({ control, name: 'publicUrl' });
  return (
    <>
      <FormField
        control={control}
        name="publicUrl"
        keypad="url"
        label={t('certificateSettings.publicUrl')}
        hint={t('certificateSettings.publicUrlHint')}
        placeholder="https://sanara.example.org"
      />
      {PRIVATE_ADDRESS.test(address) && <Notice tone="warning" message={t('certificateSettings.localAddress')} />}
      {['organisationName', 'signatoryName', 'signatoryTitle'].map((name) => (
        <FormField key={name} control={control} name={name} optional label={t(`certificateSettings.${name}`)} />
      ))}
    </>
  );
};

export default IssuerFields;
