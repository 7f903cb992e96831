import { useWatch } from 'react-hook-form';
import { mailSettingsSchema, USUAL_MAIL_PORTS } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { readAgainFromServer } from '../../stores/queryClient';
import { send } from '../../stores/register';
import { useEditor } from '../forms/useEditor';
import { Button, ChoiceField, FormField, notify, useLanguage } from '../ui';
import FormScreen from './FormScreen';
import MailStatus from './MailStatus';
import StopMailRow from './StopMailRow';

const NO_SERVER = {
  host: '',
  security: 'starttls',
  port: USUAL_MAIL_PORTS.starttls,
  username: '',
  password: '',
  sender: '',
};

// The SMTP server that sends the codes for forgotten passwords.
const MailForm = ({ saved: { configured, hasPassword, lastSending, ...settings }, ...screen }) => {
  const { t, language } = useLanguage();
  const editor = useEditor({
    draft: 'settings:mail',
    record: { ...NO_SERVER, ...settings },
    schema: mailSettingsSchema,
  });
  const { form } = editor;
  const { control } = form;
  const security = useWatch({ control, name: 'security' });
  const securities = Object.keys(USUAL_MAIL_PORTS).map((value) => ({
    value,
    label: t(`mailSettings.securities.${value}`),
    icon: null,
  }));

  const [sendTest, isTesting] = useSubmit(form, async (values) => {
    const { sentTo } = await send('post', '/settings/email/test', { ...values, lang: language }).finally(
      readAgainFromServer,
    );
    notify.success(t('mailSettings.testSent', { email: sentTo }));
  });

  const followWithPort = (chosen) => {
    const isUsualPort = Object.values(USUAL_MAIL_PORTS).includes(Number(form.getValues('port')));
    if (isUsualPort) form.setValue('port', USUAL_MAIL_PORTS[chosen]);
  };

  return (
    <FormScreen
      editor={editor}
      onSave={({ values, seen }) => send('put', '/settings/email', { ...values, seen })}
      otherButton={<Button variant="outline" label={t('mailSettings.test')} loading={isTesting} onPress={sendTest} />}
      above={<MailStatus />}
      below={(close) => configured && <StopMailRow onStopped={close} />}
      {...screen}
    >
      <FormField
        control={control}
        name="sender"
        label={t('mailSettings.sender')}
        keypad="email"
        placeholder="sanara@example.org"
      />
      <FormField
        control={control}
        name="host"
        label={t('mailSettings.host')}
        keypad="url"
        placeholder="smtp.example.org"
      />
      <FormField
        as={ChoiceField}
        control={control}
        name="security"
        label={t('mailSettings.security')}
        hint={security === 'none' && t('mailSettings.unencrypted')}
        options={securities}
        onChange={followWithPort}
      />
      <FormField control={control} name="port" label={t('mailSettings.port')} keypad="numeric" />
      <FormField
        optional
        control={control}
        name="username"
        label={t('mailSettings.username')}
        keypad="email"
        autoComplete="off"
      />
      <FormField
        optional
        password
        control={control}
        name="password"
        label={t('field.password')}
        hint={hasPassword && t('mailSettings.passwordKept')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
};

export default MailForm;
