import { useLocalSearchParams } from 'expo-router';
import RequirePermission from '../../../components/accounts/RequirePermission';
import SettingsEditor from '../../../components/settings/SettingsEditor';
import UserForm from '../../../components/users/UserForm';
import { useLanguage } from '../../../components/ui';

// Settings › Users › one user.
const User = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  return (
    <RequirePermission permission="administer">
      <SettingsEditor as={UserForm} route="/users/:id" params={{ id }} title={t('users.one')} back="/settings/users" />
    </RequirePermission>
  );
};

export default User;
