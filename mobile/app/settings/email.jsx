import RequirePermission from '../../components/accounts/RequirePermission';
import SettingsEditor from '../../components/settings/SettingsEditor';
import MailForm from '../../components/settings/MailForm';
import { useLanguage } from '../../components/ui';

// Settings › E-mail.
const Email = () => {
  const { t } = useLanguage();
  return (
    <RequirePermission permission="administer">
      <SettingsEditor as={MailForm} route="/settings/email" title={t('mailSettings.title')} back="/settings" />
    </RequirePermission>
  );
};

export default Email;
