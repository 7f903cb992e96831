import { ThemeProvider } from '@react-navigation/native';
import { useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { colors, isDark } from '../../config/theme';
import { noteActivity, useIsCovered } from '../../stores/lockStore';
import { useSession } from '../../stores/sessionStore';
import LockScreen from '../lock/LockScreen';
import SyncBanner from '../sync/SyncBanner';
import { Icon, useIsWide } from '../ui';
import { CoverContext, HIDDEN } from '../ui/overlays/cover';
import Overlays from '../ui/overlays/Overlays';
import { BannerContext } from '../ui/screen/Screen';
import Direction from './Direction';
import GestureRoot from './GestureRoot';
import { navigationTheme, paperTheme } from './libraryThemes';
import Sidebar from './Sidebar';
import UpdateNotice from './UpdateNotice';

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

// Apart, since they render at every change of address.
const Bars = () => {
  const isWide = useIsWide();
  const isSigningIn = useSegments()[0] === '(auth)';
  return (
    <>
      <StatusBar style={isDark || isSigningIn ? 'light' : 'dark'} />
      {isWide && !isSigningIn && <Sidebar />}
    </>
  );
};

// Screens stay mounted under the lock, with what was typed. An app that starts locked has nothing to draw them from.
const Lockable = ({ children }) => {
  const isCovered = useIsCovered();
  const hasStartedLocked = useSession(({ user, token }) => Boolean(user) && !token);

  return (
    <CoverContext value={isCovered ? LockScreen : null}>
      {!hasStartedLocked && (
        <View onTouchStart={noteActivity} style={[styles.columns, isCovered && HIDDEN]}>
          <Bars />
          <View role="main" style={styles.page}>
            <BannerContext value={SyncBanner}>{children}</BannerContext>
            <UpdateNotice />
          </View>
        </View>
      )}
      <Overlays />
    </CoverContext>
  );
};

// What surrounds every screen: themes, direction, the sidebar at desk width, questions, toasts and the lock.
const Shell = ({ children }) => (
  <GestureRoot style={styles.page}>
    <Direction>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <ThemeProvider value={navigationTheme}>
          <Lockable>{children}</Lockable>
        </ThemeProvider>
      </PaperProvider>
    </Direction>
  </GestureRoot>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  columns: { flex: 1, flexDirection: 'row' },
});

export default Shell;
