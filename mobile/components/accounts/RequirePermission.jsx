import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { EmptyState, Screen, useLanguage } from '../ui';

// Goes around a whole screen. Whoever may not `edit` or `administer` gets a plain refusal in its place.
const RequirePermission = ({ permission, children }) => {
  const { t } = useLanguage();
  if (useCan(permission)) return children;

  return (
    <Screen title={t('settings.notAllowed')} back="/">
      <EmptyState
        icon="lock-closed-outline"
        title={t('errors.forbidden')}
        message={t('settings.askForAccess')}
        action={{ label: t('shell.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
};

export default RequirePermission;
