import { Stack } from 'expo-router';
import Shell from '../components/shell/Shell';
import { useLaunch } from '../components/shell/useLaunch';

export { default as ErrorBoundary } from '../components/shell/CrashScreen';

// Every route sits in one stack, inside the shell.
const RootLayout = () => {
  const isLaunched = useLaunch();
  if (!isLaunched) return null;

  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }} />
    </Shell>
  );
};

export default RootLayout;
