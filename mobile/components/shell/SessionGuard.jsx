import { router, useFocusEffect, useGlobalSearchParams, useSegments } from 'expo-router';
import { useCallback } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useSession } from '../../stores/sessionStore';

const AUTH_GROUP = '(auth)';
const WANTED = Symbol('the address that was asked for before signing in');

let wantedAddress = null;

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
    if (!isAuthRoute) wantedAddress = endedBy === 'user' ? null : { pathname: `/${segments.join('/')}`, params };
    router.replace(target === WANTED ? (wantedAddress ?? '/') : target);
  });
  useFocusEffect(useCallback(() => void (detour && go(detour)), [detour, go]));

  return detour ? null : children;
};

// Wraps each route of the root stack, so that a screen is never drawn for someone who may not see it.
// Only a detour follows the address, which would render every open screen's guard at each change.
const SessionGuard = ({ routeName, children }) => {
  const isAuthRoute = routeName.startsWith(AUTH_GROUP);
  const isWelcome = useSession(({ user }) => !isAuthRoute && !detourFor(user, false));
  return isWelcome ? children : <Detour isAuthRoute={isAuthRoute}>{children}</Detour>;
};

export default SessionGuard;
