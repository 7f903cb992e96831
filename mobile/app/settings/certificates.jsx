import RequirePermission from '../../components/accounts/RequirePermission';
import CertificateSettings from '../../components/certificates/CertificateSettings';
import SettingsEditor from '../../components/settings/SettingsEditor';
import { useLanguage } from '../../components/ui';

// What certificates and undertakings say, and who counts as having completed.
const CertificateSettingsScreen = () => {
  const { t } = useLanguage();
  return (
    <RequirePermission permission="administer">
      <SettingsEditor
        as={CertificateSettings}
        route="/settings"
        title={t('settings.certificates')}
        back="/settings"
        width="detail"
      />
    </RequirePermission>
  );
};

export default CertificateSettingsScreen;
