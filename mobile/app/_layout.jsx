import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import LockWatch from '../components/lock/LockWatch';
import DayWatch from '../components/shell/DayWatch';
import PhotoRecovery from '../components/shell/PhotoRecovery';
import SessionGuard from '../components/shell/SessionGuard';
import Shell from '../components/shell/Shell';
import { useLaunch } from '../components/shell/useLaunch';
import { queryClient, refreshShown } from '../stores/queryClient';
import { useSession } from '../stores/sessionStore';

export { default as ErrorBoundary } from '../components/shell/CrashScreen';

const LISTENERS = { state: () => refreshShown() };

const guarded = ({ route, children }) => <SessionGuard routeName={route.name}>{children}</SessionGuard>;

// Every route sits in one stack, inside the shell.
const RootLayout = () => {
  const isLaunched = useLaunch();
  const mayRead = useSession(({ token, user }) => Boolean(token) && !user.mustChangePassword);
  if (!isLaunched) return null;

  return (
    <QueryClientProvider client={queryClient}>
      {mayRead && <DayWatch />}
      {mayRead && <LockWatch />}
      <Shell>
        <Stack screenOptions={{ headerShown: false }} screenLayout={guarded} screenListeners={LISTENERS} />
      </Shell>
      {mayRead && <PhotoRecovery />}
    </QueryClientProvider>
  );
};

export default RootLayout;
