import RequirePermission from '../../components/accounts/RequirePermission';
import LoadedForm from '../../components/settings/LoadedForm';
import OrganisationForm from '../../components/settings/OrganisationForm';
import { useLanguage } from '../../components/ui';

// Settings › Organisation.
const Organisation = () => {
  const { t } = useLanguage();
  return (
    <RequirePermission permission="administer">
      <LoadedForm as={OrganisationForm} route="/settings" title={t('organisation.title')} back="/settings" />
    </RequirePermission>
  );
};

export default Organisation;
