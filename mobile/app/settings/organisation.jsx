import RequirePermission from '../../components/accounts/RequirePermission';
import SettingsEditor from '../../components/settings/SettingsEditor';
import OrganisationForm from '../../components/settings/OrganisationForm';
import { useLanguage } from '../../components/ui';

// Settings › Organisation.
const Organisation = () => {
  const { t } = useLanguage();
  return (
    <RequirePermission permission="administer">
      <SettingsEditor as={OrganisationForm} route="/settings" title={t('organisation.title')} back="/settings" />
    </RequirePermission>
  );
};

export default Organisation;
