import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import Shell from '../components/shell/Shell';
import { useLaunch } from '../components/shell/useLaunch';
import SessionGuard from '../components/sync/SessionGuard';
import { queryClient } from '../stores/queryClient';

export { default as ErrorBoundary } from '../components/shell/CrashScreen';

const guarded = ({ route, children }) => <SessionGuard routeName={route.name}>{children}</SessionGuard>;

// Every route sits in one stack, inside the shell.
const RootLayout = () => {
  const isLaunched = useLaunch();
  if (!isLaunched) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <Shell>
        <Stack screenOptions={{ headerShown: false }} screenLayout={guarded} />
      </Shell>
    </QueryClientProvider>
  );
};

export default RootLayout;
