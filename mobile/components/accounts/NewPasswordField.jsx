import { FormField, useLanguage } from '../ui';

// It can be revealed, so it is not asked for twice.
const NewPasswordField = (props) => {
  const { t } = useLanguage();
  return (
    <FormField
      password
      name="newPassword"
      label={t('password.new')}
      hint={t('password.hint')}
      autoComplete="new-password"
      {...props}
    />
  );
};

export default NewPasswordField;
