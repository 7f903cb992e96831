import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { EmptyState, Screen, useLanguage } from '../ui';

// Goes around a whole screen. Whoever lacks the permission gets a plain refusal in its place.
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

const NAMING_PEOPLE = /^(students|teachers|follow-ups|history|reports\/(names|differences)|courses\/\[id\]\/(?!index))/;

/** Keeps a figures-only viewer from the routes that would only show them the server's refusals. */
export const guardingNames = (routeName, screen) =>
  NAMING_PEOPLE.test(routeName) ? <RequirePermission permission="read">{screen}</RequirePermission> : screen;

export default RequirePermission;
