import { useGlobalSearchParams, useSegments } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '../../config/theme';
import { Brand, Icon, Text, Touchable, useLanguage } from '../ui';
import { sectionOf, useDeskSections, useOpenSection } from './sections';

// The sections at desk width.
const Sidebar = () => {
  const { t } = useLanguage();
  const current = sectionOf(useSegments(), useGlobalSearchParams());
  const sections = useDeskSections();
  const open = useOpenSection();

  return (
    <SafeAreaView role="navigation" aria-label={t('shell.sections')} edges={['top', 'bottom']} style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Brand style={styles.brand} />
        {sections.map(({ route, path, label, icon }) => {
          const isCurrent = route === current;
          const tone = isCurrent ? 'aqua' : 'onNavyQuiet';
          return (
            <Touchable
              key={route}
              aria-current={isCurrent ? 'page' : undefined}
              rippleColor={colors.navyRaised}
              onPress={() => open({ route, path })}
              style={[styles.section, isCurrent && styles.current]}
            >
              <Icon name={icon} tone={tone} />
              <Text tone={tone} style={styles.label}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar, backgroundColor: colors.navy },
  content: { padding: space.md, gap: 2 },
  brand: { margin: space.sm, marginTop: space.md, marginBottom: space.xl },
  section: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.navyRaised },
  label: { flex: 1 },
});

export default Sidebar;
