import { router, useFocusEffect, useGlobalSearchParams, useSegments } from 'expo-router';
import { useCallback } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useSession } from '../../stores/sessionStore';
import { guardingNames } from '../accounts/RequirePermission';

const AUTH_GROUP = '(auth)';
const WANTED = Symbol('the address that was asked for before signing in');

// An address may hold what its user searched for, so it is kept for them alone. One opened before any sign-in is anyone's.
let wanted = {};
let lastUserId = null;
useSession.subscribe((_session, before) => {
  lastUserId = before.user?.id ?? lastUserId;
});

const addressFor = (user) => ((wanted.userId ?? user.id) === user.id && wanted.address) || '/';

const detourFor = (user, isAuthRoute, screen) => {
  const isNewPassword = isAuthRoute && screen === 'new-password';
  if (!user) return isAuthRoute && !isNewPassword ? null : '/sign-in';
  if (user.mustChangePassword) return isNewPassword ? null : '/new-password';
  return isAuthRoute ? WANTED : null;
};

const Detour = ({ isAuthRoute, children }) => {
  const { user, endedBy } = useSession();
  const segments = useSegments();
  const params = useGlobalSearchParams();
  const detour = detourFor(user, isAuthRoute, segments[1]);

  const go = useStableCallback((target) => {
    if (!isAuthRoute) {
      wanted =
        endedBy === 'user'
          ? {}
          : { userId: user?.id ?? lastUserId, address: { pathname: `/${segments.join('/')}`, params } };
      // The screens underneath have addresses too.
      if (router.canDismiss()) router.dismissAll();
    }
    router.replace(target === WANTED ? addressFor(user) : target);
  });
  useFocusEffect(useCallback(() => void (detour && go(detour)), [detour, go]));

  return detour ? null : children;
};

// Wraps each route of the root stack, so that a screen is never drawn for someone who may not see it.
// Only a detour follows the address, which would render every open screen's guard at each change.
const SessionGuard = ({ routeName, children }) => {
  const isAuthRoute = routeName.startsWith(AUTH_GROUP);
  const isWelcome = useSession(({ user }) => !isAuthRoute && !detourFor(user, false));
  return isWelcome ? guardingNames(routeName, children) : <Detour isAuthRoute={isAuthRoute}>{children}</Detour>;
};

export default SessionGuard;
