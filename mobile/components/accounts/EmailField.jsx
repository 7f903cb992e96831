import { FormField, useLanguage } from '../ui';

// The address that an account signs in with.
const EmailField = (props) => {
  const { t } = useLanguage();
  return (
    <FormField name="email" testID="email" label={t('field.email')} keypad="email" autoComplete="username" {...props} />
  );
};

export default EmailField;
