import { Tabs } from 'expo-router';
import { Platform } from 'react-native';
import { guardingNames } from '../../components/accounts/RequirePermission';
import { SECTIONS } from '../../components/shell/sections';
import TabBar from '../../components/shell/TabBar';

// A browser's Back retraces every step, even to a section seen twice. Android's should reach the way out sooner.
const BACK_BEHAVIOR = Platform.select({ web: 'fullHistory', default: 'history' });

// The five sections.
const SectionTabs = () => (
  <Tabs
    backBehavior={BACK_BEHAVIOR}
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) => guardingNames(route.name, children)}
    tabBar={(props) => <TabBar {...props} />}
  >
    {SECTIONS.map(({ route }) => (
      <Tabs.Screen key={route} name={route} />
    ))}
  </Tabs>
);

export default SectionTabs;
