import { Tabs } from 'expo-router';
import { SECTIONS } from '../../components/shell/sections';
import TabBar from '../../components/shell/TabBar';

// The five sections.
const SectionTabs = () => (
  <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {SECTIONS.map(({ route }) => (
      <Tabs.Screen key={route} name={route} />
    ))}
  </Tabs>
);

export default SectionTabs;
