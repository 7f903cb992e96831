import { router } from 'expo-router';
import NewPasswordField from '../../components/accounts/NewPasswordField';
import { usePasswordChange } from '../../components/accounts/usePasswordChange';
import NeedsConnection from '../../components/sync/NeedsConnection';
import { Button, Card, Form, FormField, Notice, Screen, useLanguage } from '../../components/ui';

// Anyone's own password.
const Password = () => {
  const { t } = useLanguage();
  const { control, submit, isSaving } = usePasswordChange({ onChanged: () => router.dismissTo('/settings') });

  return (
    <Screen
      title={t('password.change')}
      back="/settings"
      width="form"
      footer={<Button label={t('password.save')} loading={isSaving} onPress={submit} />}
    >
      <NeedsConnection />
      <Card>
        <Form onSubmit={submit}>
          <FormField
            password
            control={control}
            name="currentPassword"
            label={t('password.current')}
            autoComplete="current-password"
          />
          <NewPasswordField control={control} />
        </Form>
      </Card>
      <Notice message={t('password.endsOthers')} />
    </Screen>
  );
};

export default Password;
