import { CODE_MINUTES } from '../../../common/rules/accounts.js';
import BackToSignIn from '../../components/accounts/BackToSignIn';
import EmailField from '../../components/accounts/EmailField';
import EntryPage from '../../components/accounts/EntryPage';
import NewPasswordField from '../../components/accounts/NewPasswordField';
import { useEntryOptions } from '../../components/accounts/useEntryOptions';
import { useRecovery } from '../../components/accounts/useRecovery';
import { Button, Form, FormField, Loaded, Notice, useLanguage } from '../../components/ui';

const WORDING = {
  email: { title: 'recovery.title', intro: 'recovery.intro', action: 'recovery.send' },
  code: { title: 'recovery.codeTitle', intro: 'recovery.sent', action: 'actions.continue' },
  password: { title: 'password.choose', intro: 'password.endsOthers', action: 'password.save' },
};

// A forgotten password: the address, the code sent there, then a new password.
const Recover = () => {
  const { t } = useLanguage();
  const options = useEntryOptions();
  const { step, email, control, submit, isBusy, enterCode, resend, isResending } = useRecovery();
  const { title, intro, action } = WORDING[step];

  return (
    <EntryPage title={t(title)} intro={options.data?.sendsMail && t(intro, { email, minutes: CODE_MINUTES })}>
      <Loaded query={options}>
        {({ sendsMail }) =>
          sendsMail ? (
            <Form onSubmit={submit}>
              {step === 'email' && <EmailField autoFocus control={control} />}
              {step === 'code' && (
                <FormField
                  autoFocus
                  control={control}
                  name="code"
                  label={t('recovery.code')}
                  keypad="numeric"
                  autoComplete="one-time-code"
                />
              )}
              {step === 'password' && <NewPasswordField autoFocus control={control} />}
              <Button label={t(action)} loading={isBusy} onPress={submit} />
              {step === 'email' && <Button variant="outline" label={t('recovery.haveCode')} onPress={enterCode} />}
              {step === 'code' && (
                <Button variant="outline" label={t('recovery.resend')} loading={isResending} onPress={resend} />
              )}
            </Form>
          ) : (
            <Notice message={t('errors.mail_not_set_up')} />
          )
        }
      </Loaded>
      <BackToSignIn />
    </EntryPage>
  );
};

export default Recover;
