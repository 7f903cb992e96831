import RequirePermission from '../../components/accounts/RequirePermission';
import CertificateSettings from '../../components/certificates/CertificateSettings';
import LoadedScreen from '../../components/courses/LoadedScreen';
import { useLanguage } from '../../components/ui';
import { useRead } from '../../hooks/useRead';

// What certificates and undertakings say, and who counts as having completed.
const CertificateSettingsScreen = () => {
  const { t } = useLanguage();
  const queries = { settings: useRead('/settings') };
  const frame = { title: t('settings.certificates'), back: '/settings', width: 'detail' };
  return (
    <RequirePermission permission="administer">
      <LoadedScreen as={CertificateSettings} frame={frame} queries={queries} />
    </RequirePermission>
  );
};

export default CertificateSettingsScreen;
