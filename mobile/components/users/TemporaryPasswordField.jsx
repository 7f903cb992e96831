import { FormField, useLanguage } from '../ui';

// In plain view, since the administrator has to pass it on.
const TemporaryPasswordField = ({ control }) => {
  const { t } = useLanguage();
  return (
    <FormField
      control={control}
      name="password"
      label={t('password.temporary')}
      hint={t('users.temporaryHint')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
};

export default TemporaryPasswordField;
