import EntryPage from '../../components/accounts/EntryPage';
import NewPasswordField from '../../components/accounts/NewPasswordField';
import { usePasswordChange } from '../../components/accounts/usePasswordChange';
import { Button, Form, FormField, useLanguage } from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import { useTyped } from '../../stores/accountStore';

// Replaces a temporary password. It is asked for again only if the app was closed since signing in.
const NewPassword = () => {
  const { t } = useLanguage();
  const { temporaryPassword } = useTyped();
  const { control, submit, isSaving } = usePasswordChange({ currentPassword: temporaryPassword });
  const [signOut, isSigningOut] = useSignOut();

  return (
    <EntryPage title={t('password.choose')} intro={t('password.replaceTemporary')}>
      <Form onSubmit={submit}>
        {!temporaryPassword && (
          <FormField
            password
            control={control}
            name="currentPassword"
            label={t('password.temporary')}
            autoComplete="current-password"
          />
        )}
        <NewPasswordField control={control} />
        <Button label={t('password.save')} loading={isSaving} onPress={submit} />
      </Form>
      <Button variant="text" label={t('settings.signOut')} loading={isSigningOut} onPress={signOut} />
    </EntryPage>
  );
};

export default NewPassword;
